import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text, ThemeScope } from '@/components/ui';
import type { Label } from '@/documents/labels';

const QR_SIZE = 96;

/** Black on white in both colour schemes, so that the code can be scanned from the screen. */
export function LabelPreview({ label }: { label: Label }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center bg-surface p-3">
      <ThemeScope colorScheme="light" className="w-full max-w-96">
        <View className="flex-row items-center gap-4 rounded-control bg-background p-4">
          <View accessible role="img" aria-label={t('labels.qrCode', { code: label.code })}>
            <QRCode value={label.code} size={QR_SIZE} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text numberOfLines={2}>{label.title}</Text>
            {label.price === null ? null : (
              <Text variant={label.price.length > 7 ? 'amount' : 'heading'}>{label.price}</Text>
            )}
            <Text variant="caption" numberOfLines={2}>
              {label.code}
            </Text>
          </View>
        </View>
      </ThemeScope>
    </View>
  );
}
