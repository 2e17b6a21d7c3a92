import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ScanArea } from '@/components/scanner/ScanArea';
import { FormTextField, IconButton, Sheet, useDisclosure } from '@/components/ui';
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
      <Sheet {...sheet.sheetProps} layout="scroll" title={t('itemEditor.scanBarcode')}>
        <ScanArea
          className="h-72"
          hint={t('itemEditor.scanHint')}
          isPaused={!sheet.sheetProps.isOpen}
          onScan={fillBarcode}
        />
      </Sheet>
    </>
  );
}
