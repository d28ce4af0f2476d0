import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { i18n } from '../i18n';
import { DeviceDatePicker } from './DeviceDatePicker';

const selectedDate = new Date('2026-12-25');
const maximumDate = new Date('2027-01-04');

const getCalendar = () =>
  screen.UNSAFE_root.find((node) => String(node.type) === 'RNDateTimePicker');

async function renderAndSelectDate() {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  await renderAsync(
    <I18nextProvider i18n={i18n}>
      <PaperProvider>
        <DeviceDatePicker value={maximumDate} maximumDate={maximumDate} {...callbacks} />
      </PaperProvider>
    </I18nextProvider>,
  );
  await fireEventAsync(getCalendar(), 'change', {
    nativeEvent: { timestamp: selectedDate.getTime() },
  });
  return callbacks;
}

beforeEach(() => jest.useFakeTimers());

test('limits the calendar to maximumDate', async () => {
  await renderAndSelectDate();
  expect(getCalendar().props.maximumDate).toBe(maximumDate.getTime());
});

test('reports the selected date on Done', async () => {
  const { onSelect } = await renderAndSelectDate();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect.mock.calls).toEqual([[selectedDate]]);
});

test('drops the selected date on Close', async () => {
  const { onSelect, onDismiss } = await renderAndSelectDate();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
