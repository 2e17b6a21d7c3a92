import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { filterOptions, type Option } from './options';
import { SearchField } from './SearchField';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';
import { useDeferredAction } from './useDeferredAction';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface OptionChoiceProps<TValue extends string> {
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
  /** Adds a first row that clears the value. */
  onClear?: () => void;
  /** That row's text; defaults to "None". */
  clearLabel?: string;
  /** A "create new" row. `onPress` gets the search text, after the sheet has closed. */
  createAction?: { label: string; onPress: (query: string) => void };
}

interface OptionSheetProps<TValue extends string>
  extends SheetControlProps, OptionChoiceProps<TValue> {
  title: string;
}

/** Picks one option and closes. A long list is virtualized and gets a search field. */
export function OptionSheet<TValue extends string>({
  options,
  value,
  onChange,
  onClear,
  clearLabel,
  createAction,
  ...sheetProps
}: OptionSheetProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  const closeAfter = (action: () => void) => (): void => {
    action();
    sheetProps.onClose();
  };
  const handleClosed = (): void => {
    setQuery('');
    runDeferredAction();
  };
  const renderOption = (option: Option<TValue>): ReactElement => (
    <ListRow
      key={isSearchable ? undefined : option.value}
      title={option.label}
      caption={option.caption}
      icon={option.icon}
      selectionRole="radio"
      isSelected={option.value === value}
      onPress={closeAfter(() => onChange(option.value))}
    />
  );
  const leadingRows = (
    <>
      {createAction ? (
        <ListRow
          icon="plus"
          title={createAction.label}
          onPress={closeAfter(() => deferAction(() => createAction.onPress(query.trim())))}
        />
      ) : null}
      {onClear && !query ? (
        <ListRow
          title={clearLabel ?? t('common.fields.none')}
          selectionRole="radio"
          isSelected={value === null}
          onPress={closeAfter(onClear)}
        />
      ) : null}
    </>
  );
  const emptyMessage = (
    <Text tone="muted" className="px-gutter py-6 text-center">
      {query ? t('common.fields.noMatches', { query }) : t('common.fields.noOptions')}
    </Text>
  );

  if (!isSearchable) {
    return (
      <Sheet {...sheetProps} layout="scroll" onClosed={handleClosed}>
        {leadingRows}
        {options.length > 0 ? options.map(renderOption) : emptyMessage}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} layout="fixed" onClosed={handleClosed}>
      <View className="px-gutter pb-2">
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={leadingRows}
        ListEmptyComponent={emptyMessage}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Sheet>
  );
}
