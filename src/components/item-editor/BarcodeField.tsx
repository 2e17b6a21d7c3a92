import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ScanArea } from '@/components/scanner/ScanArea';
import { FormTextField, IconButton, Sheet, Text, useDisclosure } from '@/components/ui';
import { normalizeBarcode } from '@/domain/barcode';
import type { HapticFeedback } from '@/platform/haptics';

import type { ItemFormState } from './itemForm';

export function BarcodeField({ form, hint }: { form: ItemFormState; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function fillBarcode(code: string): HapticFeedback {
    form.setValue('barcode', normalizeBarcode(code), { shouldDirty: true, shouldValidate: true });
    sheet.close();
    return 'success';
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="barcode"
        label={t('itemEditor.barcode')}
        placeholder={t('common.fields.optional')}
        hint={hint}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            variant="plain"
            icon="maximize"
            label={t('itemEditor.scanBarcode')}
            onPress={() => {
              Keyboard.dismiss();
              sheet.open();
            }}
          />
        }
      />
      <Sheet {...sheet.sheetProps} title={t('itemEditor.scanBarcode')}>
        <ScanArea className="h-64" isPaused={!sheet.sheetProps.isOpen} onScan={fillBarcode} />
        <Text variant="caption">{t('itemEditor.scanHint')}</Text>
      </Sheet>
    </>
  );
}
