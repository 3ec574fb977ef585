import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStandIns } from '../../dev/fakes/platform';
import { PlatformContext } from './services';
import { usePermission } from './usePermission';

function renderCameraPermission(cameraPermission: 'undetermined' | 'denied') {
  const { services, controls } = createStandIns({
    switches: { cameraPermission },
  });
  const { result } = renderHook(() => usePermission('camera'), {
    wrapper: ({ children }) => (
      <PlatformContext value={services}>{children}</PlatformContext>
    ),
  });
  return { result, controls };
}

it('requests the permission on mount', async () => {
  const { result } = renderCameraPermission('undetermined');

  await waitFor(() => expect(result.current).toBe('granted'));
});

it('notices a permission that was granted in the system settings', async () => {
  const { result, controls } = renderCameraPermission('denied');
  await waitFor(() => expect(result.current).toBe('denied'));
  const onAppStateChange = jest.mocked(AppState.addEventListener).mock
    .lastCall?.[1];

  controls.setSwitches({ cameraPermission: 'granted' });
  await act(async () => onAppStateChange?.('active'));

  expect(result.current).toBe('granted');
});
