import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'hasError'> {
  /** Marks the form's last field: its return key calls this instead of focusing the next field. */
  onSubmit?: () => void;
}

function getReturnKeyProps(onSubmit?: () => void): InputBoxProps {
  if (onSubmit) return { returnKeyType: 'done', onSubmitEditing: () => onSubmit() };
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
}

export function TextField({
  label,
  hint,
  error,
  onSubmit,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...(inputProps.multiline ? {} : getReturnKeyProps(onSubmit))}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function PercentageField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      trailing={
        <Text aria-hidden className="pr-3.5">
          %
        </Text>
      }
      {...props}
    />
  );
}
