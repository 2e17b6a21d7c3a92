import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { IconButton, ListRow, Section, Sheet, Text, type SheetControlProps } from '@/components/ui';
import { formatIban } from '@/domain/iban';
import { formatEpcPayload, type SepaTransfer } from '@/domain/sepa';
import { useFormatters } from '@/hooks/useFormatters';

const QR_SIZE = 216;
const QUIET_ZONE = 20;

/** The code is for a second phone; the copy buttons are for a banking app on this one. */
export function TransferQrSheet({
  transfer,
  ...sheetProps
}: SheetControlProps & { transfer: SepaTransfer }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { formatMoney, formatMoneyInput } = useFormatters();
  const [copiedLabel, setCopiedLabel] = useState<string>();
  const { name, iban, amountCents, remittance } = transfer;
  const fields = [
    { label: t('payouts.qr.recipient'), value: name, copyText: name },
    { label: t('payouts.bank.iban'), value: formatIban(iban), copyText: iban },
    {
      label: t('payouts.qr.amount'),
      value: formatMoney(amountCents),
      copyText: formatMoneyInput(amountCents),
    },
    { label: t('payouts.statement.reference'), value: remittance, copyText: remittance },
  ];

  return (
    <Sheet {...sheetProps} layout="scroll" title={t('payouts.qr.title')}>
      <Section className="pb-2">
        <Text tone="muted">{t('payouts.qr.message')}</Text>
        <View
          accessible
          role="img"
          aria-label={t('payouts.qr.label', { name })}
          className="self-center"
        >
          <QRCode
            value={formatEpcPayload(transfer)}
            ecl="M"
            size={QR_SIZE}
            quietZone={QUIET_ZONE}
          />
        </View>
      </Section>
      {fields.map(({ label, value, copyText }) => (
        <ListRow
          key={label}
          title={value}
          caption={label === copiedLabel ? t('payouts.qr.copied', { label }) : label}
          trailing={
            <IconButton
              variant="plain"
              icon={label === copiedLabel ? 'check' : 'copy'}
              label={t('payouts.qr.copy', { label })}
              onPress={() => void clipboard.copyText(copyText).then(() => setCopiedLabel(label))}
            />
          }
        />
      ))}
    </Sheet>
  );
}
