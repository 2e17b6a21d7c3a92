import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name; defaults to "Search". */
  label?: string;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label ?? t('common.actions.search')}
      placeholder={t('common.actions.search')}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" size={18} tone="muted" />}
      trailing={
        inputProps.value ? (
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.fields.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        ) : null
      }
      {...inputProps}
    />
  );
}
