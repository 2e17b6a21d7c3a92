import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';

import { Button } from './Button';
import { Field, FieldButton } from './Field';
import type { ChoiceFieldProps } from './OptionField';
import { findOptionLabel } from './options';
import { Sheet } from './Sheet';
import { useTheme } from './ThemeScope';
import { useDeferredAction } from './useDeferredAction';
import { useDisclosure } from './useDisclosure';

const EMPTY_VALUE = '';
const CREATE_VALUE = '__create__';

/** A field over the system picker: a wheel in a sheet on iOS, a dialog on Android. */
export function SelectField<TValue extends string>({
  label,
  hint,
  error,
  isDisabled,
  options,
  value,
  onChange,
  onClear,
  clearLabel,
  createAction,
}: ChoiceFieldProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const valueLabel = findOptionLabel(options, value);
  const placeholder = onClear ? (clearLabel ?? t('common.fields.none')) : t('common.fields.choose');
  const buttonProps = { label, error, valueLabel, placeholder, isDisabled };

  const handleValueChange = (pickedValue: string): void => {
    const option = options.find((candidate) => candidate.value === pickedValue);
    if (option) onChange(option.value);
    else if (pickedValue === CREATE_VALUE) createAction?.onPress('');
    else onClear?.();
  };
  const pickerProps = {
    accessibilityLabel: label,
    testID: 'picker',
    selectedValue: valueLabel === undefined || value === null ? EMPTY_VALUE : value,
    onValueChange: handleValueChange,
  };
  const hasEmptyItem = onClear !== undefined || valueLabel === undefined;
  const items = [
    ...(hasEmptyItem ? [{ value: EMPTY_VALUE, label: placeholder }] : []),
    ...options,
  ].map((item) => <Picker.Item key={item.value} value={item.value} label={item.label} />);

  if (Platform.OS !== 'ios') {
    // The picker's own box cannot be styled, so it lies transparent over the field's.
    return (
      <Field label={label} hint={hint} error={error}>
        <View>
          <View aria-hidden>
            <FieldButton {...buttonProps} />
          </View>
          <Picker {...pickerProps} prompt={label} enabled={!isDisabled} style={styles.overlay}>
            {items}
            {createAction ? (
              <Picker.Item value={CREATE_VALUE} label={`+ ${createAction.label}`} />
            ) : null}
          </Picker>
        </View>
      </Field>
    );
  }

  const startCreating = (): void => {
    deferAction(() => createAction?.onPress(''));
    sheet.close();
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton {...buttonProps} onPress={sheet.open} />
      <Sheet
        {...sheet.sheetProps}
        title={label}
        onClosed={runDeferredAction}
        actions={
          <>
            {createAction ? (
              <Button
                variant="secondary"
                icon="plus"
                label={createAction.label}
                onPress={startCreating}
              />
            ) : null}
            <Button label={t('common.actions.done')} onPress={sheet.close} />
          </>
        }
      >
        <Picker {...pickerProps} itemStyle={[styles.wheelItem, { color: colors.foreground }]}>
          {items}
        </Picker>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { fontFamily: FONT_FAMILIES.body, fontSize: 18 },
});
