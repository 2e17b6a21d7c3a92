import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionField } from '@/components/ui';
import { useConsignor, useConsignorNames } from '@/hooks/useConsignors';

interface ConsignorFieldProps {
  value: string | null;
  onChange: (consignorId: string | null) => void;
  isDisabled?: boolean;
  error?: string;
}

export function ConsignorField(fieldProps: ConsignorFieldProps): ReactElement {
  const { t } = useTranslation();
  const names = useConsignorNames().data;
  const selected = useConsignor(fieldProps.value).data;
  const options = useMemo(
    () =>
      [...(selected?.deletedAt ? [selected] : []), ...(names ?? [])].map(({ id, name }) => ({
        value: id,
        label: name,
      })),
    [names, selected],
  );
  return (
    <OptionField
      {...fieldProps}
      label={t('consignors.field.label')}
      options={options}
      clearLabel={t('consignors.field.none')}
      onClear={() => fieldProps.onChange(null)}
    />
  );
}
