import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, SegmentedControl } from '@/components/ui';
import { UNSOLD_RULES, type UnsoldRule } from '@/domain/contract';

interface UnsoldRuleFieldProps {
  label: string;
  hint: string;
  value: UnsoldRule;
  onChange: (rule: UnsoldRule) => void;
}

export function UnsoldRuleField({
  label,
  hint,
  ...choiceProps
}: UnsoldRuleFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = UNSOLD_RULES.map((value) => ({
    value,
    label: t(`contracts.unsoldRules.${value}`),
  }));
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl {...choiceProps} label={label} options={options} />
    </Field>
  );
}
