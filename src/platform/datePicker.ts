import type { ComponentType } from 'react';

/** Dates are calendar dates in the form `yyyy-MM-dd`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** A modal calendar that is open while mounted. Unmount it in `onSelect` and `onDismiss`. */
export type DatePicker = ComponentType<DatePickerProps>;
