import { PortalProvider } from '@gorhom/portal';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import BottomSheet from '../../src/components/BottomSheet';
import SheetHost from '../../src/components/SheetHost';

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

function NameForm() {
  const [name, setName] = useState('');
  return <TextInput aria-label="Name" value={name} onChangeText={setName} />;
}

function buildStackedSheets(hasLowerSheet: boolean) {
  return (
    <PortalProvider>
      <SheetHost>
        {hasLowerSheet && (
          <BottomSheet isOpen onClose={() => {}}>
            {null}
          </BottomSheet>
        )}
        <BottomSheet isOpen onClose={() => {}}>
          <NameForm />
        </BottomSheet>
      </SheetHost>
    </PortalProvider>
  );
}

test('a sheet keeps its typed text when the sheet under it goes away', () => {
  render(buildStackedSheets(true));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Orders');

  screen.rerender(buildStackedSheets(false));

  expect(screen.getByLabelText('Name').props.value).toBe('Orders');
});
