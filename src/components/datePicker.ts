import { createContext, type ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** A picker that is open while mounted. The entry point supplies the implementation. */
export type DatePicker = ComponentType<DatePickerProps>;

export const DatePickerContext = createContext<DatePicker>(() => {
  throw new Error('DatePickerContext has no provider');
});
