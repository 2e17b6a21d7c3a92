import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/components/providers/SettingsProvider';
import { OptionField } from '@/components/ui';
import { countLabelsPerPage, LABEL_STOCK_IDS, LABEL_STOCKS } from '@/domain/labelStock';

export function StockField(): ReactElement {
  const { t } = useTranslation();
  const stockId = useSettings((settings) => settings.labelStockId);
  const setStockId = useSettings((settings) => settings.setLabelStockId);
  const options = LABEL_STOCK_IDS.map((value) => {
    const stock = LABEL_STOCKS[value];
    const caption = t(`labels.media.${stock.medium}`, {
      width: stock.widthMm,
      height: stock.heightMm,
      perSheet: countLabelsPerPage(stock),
    });
    return { value, label: stock.name, caption };
  });
  return (
    <OptionField
      label={t('labels.stock')}
      hint={t('labels.stockHint')}
      options={options}
      value={stockId}
      onChange={setStockId}
    />
  );
}
