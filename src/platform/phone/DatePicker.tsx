import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO, parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, PlatformColor, View } from 'react-native';

import type { DatePickerProps } from '../datePicker';

function formatPlainDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function parseLimits(props: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parseISO(props.maximumDate) : undefined,
  };
}

/** Opens the system dialog once; the library's component resets it whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(formatPlainDate(date)));
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const [initialOptions] = useState({ value: parseISO(props.value), ...parseLimits(props) });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialOptions]);

  return null;
}

/** The calendar is an inline view that also reports month changes, so Done confirms the date. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(parseISO(props.value));
  const tintColor = PlatformColor('label');

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onDismiss}>
      <View className="flex-1 items-center justify-center bg-black/50">
        <View className="rounded-lg p-2" style={{ backgroundColor: PlatformColor('systemGray6') }}>
          <DateTimePicker
            {...parseLimits(props)}
            display="inline"
            value={date}
            onValueChange={(_event, changedDate) => setDate(changedDate)}
          />
          <View className="flex-row justify-between">
            <Button
              title={t('common.actions.cancel')}
              color={tintColor}
              onPress={props.onDismiss}
            />
            <Button
              title={t('common.actions.done')}
              color={tintColor}
              onPress={() => props.onSelect(formatPlainDate(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
