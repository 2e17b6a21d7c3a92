import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, Sheet, Text, ThemeScope, type SheetControlProps } from '@/components/ui';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import type { Container } from '@/db/schema';
import { renderContainerLabel } from '@/documents/containerLabel';
import { useDocumentActions, type DocumentSource } from '@/hooks/useDocumentActions';
import { useShop } from '@/hooks/useShop';

const QR_CODE_SIZE = 168;

export function ContainerLabelSheet({
  container,
  ...sheetProps
}: SheetControlProps & { container: Container }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const { sharePdf, print } = useDocumentActions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { name, code } = container;

  function closeAndRun(action: (source: DocumentSource) => void): void {
    const render = (): ReturnType<typeof renderContainerLabel> => renderContainerLabel(shop, container);
    deferAction(() => action({ name: t('catalog.containers.labelName', { name }), render }));
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('catalog.containers.showLabel')}
      onClosed={runDeferredAction}
      actions={
        <>
          <Button
            variant="secondary"
            icon="share"
            label={t('documents.sharePdf')}
            onPress={() => closeAndRun(sharePdf)}
          />
          <Button icon="printer" label={t('documents.print')} onPress={() => closeAndRun(print)} />
        </>
      }
    >
      <ThemeScope colorScheme="light">
        <View className="items-center gap-1 border border-border bg-background p-6">
          <View accessible role="img" aria-label={t('catalog.containers.qrCode', { code })}>
            <QRCode value={code} size={QR_CODE_SIZE} />
          </View>
          <Text variant="heading" numberOfLines={2} className="mt-4 max-w-full text-center">
            {name}
          </Text>
          <Text variant="label">{code}</Text>
        </View>
      </ThemeScope>
      <Text variant="caption">{t('catalog.containers.labelMessage')}</Text>
    </Sheet>
  );
}
