import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { phone } from '@/testing/phone';
import { usePermission } from './usePermission';

test('Allow asks, then leads to the system settings, and a grant there is noticed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.spyOn(AppState, 'addEventListener');
  phone.answer = 'blocked';
  const { result } = renderHook(() => usePermission('camera'));
  await waitFor(() => expect(result.current.state).toBe('askable'));

  await act(() => result.current.allow());
  expect(result.current.state).toBe('blocked');
  expect(openSettings).not.toHaveBeenCalled();

  await act(() => result.current.allow());
  expect(openSettings).toHaveBeenCalledTimes(1);

  phone.permissions.camera = 'granted';
  await act(async () => listen.mock.lastCall[1]('active'));
  expect(result.current.state).toBe('granted');
});
