import NetInfo from '@react-native-community/netinfo';

import { createNativeDeviceServices } from '@/lib/services/device/native-device-services';

// Like iOS, this native module reports no isInternetReachable, which starts NetInfo's probe.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  },
}));

const fetchMock = jest.fn(async () => ({ status: 204 }));

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockClear();
  Object.assign(globalThis, { fetch: fetchMock });
});

it('observes the reachability request while the probe is enabled', async () => {
  NetInfo.configure({ reachabilityShouldRun: () => true });
  await NetInfo.fetch();
  expect(fetchMock).toHaveBeenCalled();
});

it('sends no reachability request in the 5 minutes after isOffline', async () => {
  await createNativeDeviceServices().isOffline();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(fetchMock).not.toHaveBeenCalled();
});

it('reports a connected phone as online without the probe', async () => {
  expect(await createNativeDeviceServices().isOffline()).toBe(false);
});
