import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import { SearchField, useToast } from '@/components/ui';
import { LIMITS } from '@/constants/limits';

interface CodeSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Called on Enter. Resolves to whether the text was used as a code, which clears the field. */
  onSubmitCode: (code: string) => Promise<boolean>;
}

/** A search field that also takes the code and Enter that a Bluetooth scanner types. */
export function CodeSearchField({
  onSubmitCode,
  ...fieldProps
}: CodeSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const inputRef = useRef<TextInput>(null);
  const wasCodeSubmitted = useRef(false);

  // The scanner can only type its next code into a focused field.
  useFocusEffect(
    useCallback(() => {
      if (wasCodeSubmitted.current) inputRef.current?.focus();
      wasCodeSubmitted.current = false;
    }, []),
  );

  async function submitText(text: string): Promise<void> {
    try {
      wasCodeSubmitted.current = text.trim() !== '' && (await onSubmitCode(text.trim()));
      if (wasCodeSubmitted.current) fieldProps.onChangeText('');
      else Keyboard.dismiss();
    } catch {
      showToast(t('scanner.lookUpFailed'), { isError: true });
    }
  }

  return (
    <View className="px-gutter pb-1">
      <SearchField
        {...fieldProps}
        ref={inputRef}
        maxLength={LIMITS.maxBarcodeLength}
        submitBehavior="submit"
        // A scanner types faster than React renders, so `value` can lack the last characters.
        onSubmitEditing={({ nativeEvent }) => void submitText(nativeEvent.text)}
      />
    </View>
  );
}
