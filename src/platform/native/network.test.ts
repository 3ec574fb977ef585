import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  (NetInfo.addEventListener as jest.Mock).mockImplementation(onChange =>
    onChange({ isConnected }),
  );

  createNetworkMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
