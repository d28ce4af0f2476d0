import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { deviceConnectivity } from './deviceConnectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('a reconnect is reported once, however often the network repeats its state', () => {
  const listener = jest.fn();
  deviceConnectivity.subscribeToReconnect(listener);
  const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  for (const isInternetReachable of [false, true, true]) emitNetworkState({ isInternetReachable });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('only the active app state is reported as the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceConnectivity.subscribeToForeground(listener);
  const [, emitAppState] = addEventListener.mock.lastCall!;
  for (const state of ['inactive', 'background', 'active'] as const) emitAppState(state);
  expect(listener).toHaveBeenCalledTimes(1);
});
