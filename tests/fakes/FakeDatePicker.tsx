import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/platform/datePicker';

/** `fireEvent.changeText` on test ID `date-picker` selects a date; `blur` dismisses. */
export function FakeDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  return (
    <TextInput testID="date-picker" value={value} onChangeText={onSelect} onBlur={onDismiss} />
  );
}
