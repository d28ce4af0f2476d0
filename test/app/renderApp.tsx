import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { DeviceDatePicker } from '../../src/components/DeviceDatePicker';
import { createFakeDevice, type DeviceOptions, type FakeDevice } from './fakeDevice';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1080, height: 810, scale: 2, fontScale: 1 };

/**
 * Unmounts the running app, if any, and starts the app on `device`. Testing Library sends events
 * to one tree at a time, so a test of two devices alternates between them with this function.
 */
export async function restartApp(device: FakeDevice, window = PHONE_WINDOW): Promise<void> {
  await cleanupAsync();
  // Animations and list batches then run only when a test advances the timers.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance', 'hrtime'] });
  jest.clearAllTimers();
  Dimensions.set({ window, screen: window });
  await renderAsync(<App services={device} datePicker={DeviceDatePicker} />);
}

/** Starts the real app on a new fake device. Query it through Testing Library's `screen`. */
export async function renderApp(
  options: DeviceOptions & { window?: typeof PHONE_WINDOW } = {},
): Promise<FakeDevice> {
  const device = createFakeDevice(options);
  await restartApp(device, options.window);
  return device;
}

/** Advances the services' clock, which drives sync, retries and countdowns. */
export function advanceClock(device: FakeDevice, durationMs: number): Promise<void> {
  return act(async () => device.clock.advance(durationMs));
}

/** Advances the JavaScript timers, which drive animations, toasts and list batches. */
export function advanceTimers(durationMs: number): Promise<void> {
  return act(async () => jest.advanceTimersByTime(durationMs));
}
