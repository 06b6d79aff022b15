import { PortalProvider } from '@gorhom/portal';
import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import BottomSheet from '../../src/components/BottomSheet';

function buildSheet(isOpen: boolean) {
  return (
    <PortalProvider>
      <BottomSheet isOpen={isOpen} onClose={() => {}}>
        {null}
      </BottomSheet>
    </PortalProvider>
  );
}

test('opening a sheet dismisses an open keyboard, and a later render does not', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { rerender } = render(buildSheet(false));

  rerender(buildSheet(true));
  rerender(buildSheet(true));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
