import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useLocalQuery } from '../../src/hooks/useLocalQuery';
import { SignedInContext } from '../../src/hooks/useSession';
import { createDevice } from '../support/device';

test('a reload keeps the identity of an unchanged row', async () => {
  const device = await createDevice();
  const load = jest
    .fn()
    .mockResolvedValueOnce([{ miles: 1 }, { miles: 2 }])
    .mockResolvedValueOnce([{ miles: 1 }, { miles: 3 }]);
  const { result } = renderHook(() => useLocalQuery(['trips'], load), {
    wrapper: props => <SignedInContext.Provider value={device} {...props} />,
  });
  await waitFor(() => expect(result.current.status).toBe('success'));
  const [unchangedRow] = result.current.data;

  await act(() =>
    device.session.database.write([['DELETE FROM trips']], ['trips']),
  );

  expect(result.current.data).toEqual([{ miles: 1 }, { miles: 3 }]);
  expect(result.current.data[0]).toBe(unchangedRow);
});
