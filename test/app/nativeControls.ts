import { fireEventAsync, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { advanceTimers } from './renderApp';
import { pressButton } from './userActions';

const VIEWPORT = { x: 0, y: 0, width: 390, height: 700 };
const BATCH_COUNT = 8;
const BATCH_PERIOD_MS = 100;

/** Selects an option of the platform's picker, through the event that its native view sends. */
export async function pickOption(pickerLabel: string, optionLabel: string) {
  const picker = screen.getAllByLabelText(pickerLabel).find(({ props }) => props.items)!;
  const items: { label: string; value: string }[] = picker.props.items;
  const index = items.findIndex(({ label }) => label === optionLabel);
  await fireEventAsync(picker, Platform.OS === 'ios' ? 'change' : 'select', {
    nativeEvent: { position: index, newIndex: index, newValue: items[index]!.value },
  });
}

export function getNativeCalendar() {
  return screen.UNSAFE_root.find((node) => String(node.type) === 'RNDateTimePicker');
}

/** Runs `openPicker`, then confirms `date` in Android's dialog or in the iOS sheet. */
export async function pickDate(date: Date, openPicker: () => Promise<unknown>) {
  const timestamp = date.getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await openPicker();
  if (Platform.OS === 'android') return;
  await fireEventAsync(getNativeCalendar(), 'change', { nativeEvent: { timestamp } });
  await pressButton('Done');
}

/**
 * Sends the layout events that a virtualized list waits for, and runs its render batches.
 * With a `rowHeight` of 0, every row fits the viewport and is mounted.
 */
export async function layOutList(testId: string, rowHeight = 0) {
  const list = screen.getByTestId(testId);
  const contentHeight = Math.max(VIEWPORT.height, rowHeight * list.props.data.length);
  await fireEventAsync(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  await fireEventAsync(list, 'contentSizeChange', VIEWPORT.width, contentHeight);
  const cells = list.findAll((node) => String(node.type) === 'View' && node.props.onFocusCapture);
  for (const [index, cell] of cells.entries()) {
    const layout = { ...VIEWPORT, y: index * rowHeight, height: rowHeight };
    await fireEventAsync(cell, 'layout', { nativeEvent: { layout } });
  }
  for (let batch = 0; batch < BATCH_COUNT; batch += 1) await advanceTimers(BATCH_PERIOD_MS);
}

export function dragListItem(from: number, to: number) {
  return fireEventAsync(screen.getByTestId('menu-items'), 'reorder', { from, to });
}

/** A row's swipe actions are hidden from screen readers, so the query includes hidden elements. */
export function pressSwipeAction(label: string) {
  return fireEventAsync.press(screen.getByText(label, { includeHiddenElements: true }));
}
