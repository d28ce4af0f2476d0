import { renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';

const openDialog: jest.Mock = NativeModules.RNCDatePicker.open;

function buildProps() {
  const [value, maximumDate] = [new Date('2027-01-02'), new Date('2027-01-04')];
  return { value, maximumDate, onSelect: jest.fn(), onDismiss: jest.fn() };
}

beforeEach(() => openDialog.mockReset());

test('opens the system dialog with its limits, and reports the confirmed date', async () => {
  const props = buildProps();
  const date = new Date('2026-12-25');
  openDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime() });

  await renderAsync(<DeviceDatePicker {...props} />);

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({
      value: props.value.getTime(),
      maximumDate: props.maximumDate.getTime(),
    }),
  );
  expect(props.onSelect.mock.calls).toEqual([[date]]);
});

test('reports a canceled dialog', async () => {
  const props = buildProps();
  openDialog.mockResolvedValue({ action: 'dismissedAction' });

  await renderAsync(<DeviceDatePicker {...props} />);

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onSelect).not.toHaveBeenCalled();
});

test('opens the dialog once, since opening it again resets the selection', async () => {
  openDialog.mockReturnValue(new Promise(() => {}));
  await renderAsync(<DeviceDatePicker {...buildProps()} />);

  await screen.rerenderAsync(<DeviceDatePicker {...buildProps()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
