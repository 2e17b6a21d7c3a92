import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';

import { useLocationOptions } from './useLocationOptions';

interface LocationFieldProps {
  value: string | null;
  onChange: (id: string) => void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useLocationOptions(value);
  return (
    <SelectField
      label={t('catalog.locations.field')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
