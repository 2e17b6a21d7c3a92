import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessGuard } from '@/components/access/AccessGuard';
import { RowCountCard } from '@/components/export/RowCountCard';
import { SyncNotice } from '@/components/export/SyncNotice';
import { VatSummary } from '@/components/export/VatSummary';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { usePlatform } from '@/components/providers/PlatformProvider';
import { PeriodPicker } from '@/components/statistics/PeriodPicker';
import { useRoutePeriod } from '@/components/statistics/useRoutePeriod';
import {
  Button,
  Field,
  OptionField,
  Screen,
  SegmentedControl,
  StackHeader,
  SwitchRow,
} from '@/components/ui';
import type { CsvDialect } from '@/documents/csv';
import { DATA_SET_NAMES, getExportFileName, type DataSetName } from '@/domain/exportRequest';
import { useCsvExport, useExportRowCount, useVatGroups } from '@/hooks/useExport';
import { useShop } from '@/hooks/useShop';

const DIALECTS: CsvDialect[] = ['comma', 'semicolon'];

function ExportForm(): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const { decimalSeparator } = usePlatform().device;
  const [period, setPeriod] = useState(useRoutePeriod());
  const [dataSetName, setDataSetName] = useState<DataSetName>('sale-lines');
  const [includesAllItems, setIncludesAllItems] = useState(false);
  const [dialect, setDialect] = useState<CsvDialect>(
    decimalSeparator === ',' ? 'semicolon' : 'comma',
  );

  const request = {
    dataSetName,
    period: dataSetName === 'items' && includesAllItems ? null : period,
  };
  const fileName = getExportFileName(request);
  const rowCountQuery = useExportRowCount(request);
  const { startExport, cancelExport, writtenRowCount, isExporting, failedFileName } =
    useCsvExport();
  const vatGroups = useVatGroups(period).data ?? [];
  const usesVat = useShop().vatScheme !== 'none' || vatGroups.length > 0;
  const dataSetOptions = DATA_SET_NAMES.filter(
    (name) => name !== 'vat-summary' || usesVat || name === dataSetName,
  ).map((name) => ({
    value: name,
    label: t(`export.dataSets.${name}.title`),
    caption: t(`export.dataSets.${name}.caption`),
  }));
  const showsVat = dataSetName === 'sale-lines' || dataSetName === 'vat-summary';

  return (
    <Screen
      layout="form"
      header={<StackHeader backLabel={backLabel} title={t('export.title')} />}
      error={failedFileName === fileName ? t('export.failed') : undefined}
      actions={
        writtenRowCount === null ? (
          <Button
            icon="share"
            label={t('export.share')}
            isLoading={isExporting}
            onPress={() => startExport({ ...request, dialect })}
          />
        ) : (
          <Button variant="secondary" label={t('common.actions.cancel')} onPress={cancelExport} />
        )
      }
    >
      <View className="gap-3" pointerEvents={isExporting ? 'none' : 'auto'}>
        <OptionField
          label={t('export.dataSet')}
          hint={t(`export.dataSets.${dataSetName}.caption`)}
          options={dataSetOptions}
          value={dataSetName}
          onChange={setDataSetName}
        />
        {dataSetName === 'items' ? (
          <SwitchRow
            label={t('export.allItems')}
            value={includesAllItems}
            onChange={setIncludesAllItems}
          />
        ) : null}
        {request.period ? <PeriodPicker value={period} onChange={setPeriod} /> : null}
        <RowCountCard
          fileName={fileName}
          rowCountQuery={rowCountQuery}
          writtenRowCount={writtenRowCount}
        />
        {request.period ? <SyncNotice range={period} /> : null}
      </View>
      <Field label={t('export.dialect')} hint={t(`export.dialects.${dialect}.hint`)}>
        <SegmentedControl
          label={t('export.dialect')}
          options={DIALECTS.map((value) => ({
            value,
            label: t(`export.dialects.${value}.label`),
            isDisabled: isExporting,
          }))}
          value={dialect}
          onChange={setDialect}
        />
      </Field>
      {showsVat && vatGroups.length > 0 ? <VatSummary groups={vatGroups} /> : null}
    </Screen>
  );
}

export default function ExportScreen(): ReactElement {
  return (
    <AccessGuard action="exportData">
      <ExportForm />
    </AccessGuard>
  );
}
