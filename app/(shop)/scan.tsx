import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCodeHref } from '@/components/scanner/getCodeHref';
import { ScanArea } from '@/components/scanner/ScanArea';
import { IconButton, Screen, StackHeader, TextField, useToast } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useLookUpCode } from '@/hooks/useItemSearch';
import type { HapticFeedback } from '@/platform/haptics';

export default function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const lookUpCode = useLookUpCode();
  const [text, setText] = useState('');

  // Two codes in view must not open two screens.
  const hasNavigated = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasNavigated.current = false;
    }, []),
  );

  async function openCode(code: string): Promise<HapticFeedback> {
    if (code.length > LIMITS.maxBarcodeLength) {
      showToast(t('scanner.codeTooLong', { limit: LIMITS.maxBarcodeLength }), { isError: true });
      return 'error';
    }
    const match = await lookUpCode(code);
    if (!hasNavigated.current) router.push(getCodeHref(match));
    hasNavigated.current = true;
    setText('');
    return 'success';
  }

  function submitText(code: string): void {
    if (code.trim() === '') return;
    openCode(code.trim()).catch(() => showToast(t('scanner.lookUpFailed'), { isError: true }));
  }

  return (
    <Screen
      isFullWidth
      layout="fixed"
      header={<StackHeader variant="close" backLabel={t('scanner.title')} />}
      actions={
        <View className="flex-1">
          <TextField
            label={t('scanner.codeLabel')}
            placeholder={t('scanner.codePlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            value={text}
            onChangeText={setText}
            onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
            trailing={
              <IconButton
                variant="plain"
                icon="arrow-right"
                label={t('scanner.lookUp')}
                isDisabled={text.trim() === ''}
                onPress={() => submitText(text)}
              />
            }
          />
        </View>
      }
    >
      <ScanArea hint={t('scanner.hint')} onScan={openCode} />
    </Screen>
  );
}
