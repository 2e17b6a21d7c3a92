import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  ListRow,
  OptionField,
  OptionSheet,
  Screen,
  Section,
  SectionHeader,
  SegmentedControl,
  StackHeader,
  SwitchRow,
  Text,
  useDisclosure,
} from '@/components/ui';
import { joinFacts } from '@/domain/joinFacts';
import type { ImportFile } from '@/hooks/useImport';
import { listFields, type ImportField, type ImportKind } from '@/import/fields';
import { assignColumn } from '@/import/matchColumns';
import {
  hasKnownHeaders,
  hasNameColumn,
  proposeSettings,
  type ImportSettings,
} from '@/import/settings';
import type { Table } from '@/import/Table';

const KINDS: ImportKind[] = ['items', 'consignors'];

interface ColumnsStepProps {
  file: ImportFile;
  table: Table;
  onChange: (settings: ImportSettings) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function ColumnsStep({
  file: { name: fileName, sheets },
  table,
  onChange,
  onBack,
  onContinue,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = table;
  const { kind, columns, sheetIndex, hasHeaderRow } = settings;
  const fieldSheet = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(0);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const getTitle = (index: number): string =>
    (hasHeaderRow && table.headers[index]) || t('import.columns.unnamed', { number: index + 1 });
  const assignField = (field: ImportField | null): void =>
    onChange({ ...settings, columns: assignColumn(columns, editedIndex, field), answers: {} });

  function renderColumns(group: 'used' | 'unused'): ReactElement | null {
    const groupColumns = columns
      .map(({ field }, index) => ({ field, index }))
      .filter(({ field }) => (field === null) === (group === 'unused'));
    if (groupColumns.length === 0) return null;
    return (
      <>
        <SectionHeader title={t(`import.columns.${group}`)} value={String(groupColumns.length)} />
        {groupColumns.map(({ field, index }) => (
          <ListRow
            key={index}
            hasChevron
            title={getTitle(index)}
            caption={joinFacts(...table.listExamples(index))}
            badge={field && <Badge icon="arrow-right" label={t(`import.fields.${field}`)} />}
            onPress={() => {
              setEditedIndex(index);
              fieldSheet.open();
            }}
          />
        ))}
      </>
    );
  }

  const isValid = hasNameColumn(settings);
  return (
    <Screen
      header={<StackHeader title={t('import.columns.title')} onBack={onBack} />}
      error={wasSubmitted && !isValid ? t(`import.columns.missingName.${kind}`) : undefined}
      actions={
        <Button
          label={t('import.continue')}
          onPress={isValid ? onContinue : () => setWasSubmitted(true)}
        />
      }
    >
      <Section>
        <Text tone="muted" numberOfLines={3}>
          {t('import.columns.hint', { fileName })}
        </Text>
        {sheets.length > 1 ? (
          <OptionField
            label={t('import.columns.sheet')}
            options={sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
            value={String(sheetIndex)}
            onChange={(value) => onChange(proposeSettings(sheets, { sheetIndex: Number(value) }))}
          />
        ) : null}
        <SegmentedControl
          label={t('import.columns.kind')}
          options={KINDS.map((value) => ({ value, label: t(`import.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => onChange(proposeSettings(sheets, { sheetIndex, kind: value }))}
        />
        {hasKnownHeaders(sheets[sheetIndex]!, kind) ? null : (
          <SwitchRow
            label={t('import.columns.hasHeaderRow')}
            value={hasHeaderRow}
            onChange={(value) => onChange({ ...settings, hasHeaderRow: value })}
          />
        )}
      </Section>
      {renderColumns('used')}
      {renderColumns('unused')}
      <OptionSheet
        {...fieldSheet.sheetProps}
        title={getTitle(editedIndex)}
        options={listFields(kind).map((value) => ({ value, label: t(`import.fields.${value}`) }))}
        value={columns[editedIndex]?.field ?? null}
        clearLabel={t('import.columns.skip')}
        onChange={assignField}
        onClear={() => assignField(null)}
      />
    </Screen>
  );
}
