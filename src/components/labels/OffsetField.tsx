import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/components/providers/SettingsProvider';
import { Button, Field, FieldButton, Sheet, Text, useDisclosure } from '@/components/ui';
import { joinFacts } from '@/domain/joinFacts';
import type { LabelOffset } from '@/domain/labelStock';

import { Stepper } from './Stepper';

const OFFSET_RANGE_MM = { min: -5, max: 5, step: 0.25 };

export function OffsetField({ offset }: { offset: LabelOffset }): ReactElement {
  const { t } = useTranslation();
  const setOffset = useSettings((settings) => settings.setLabelOffset);
  const sheet = useDisclosure();
  const { xMm, yMm } = offset;
  const horizontalText = t(`labels.offset.${xMm < 0 ? 'left' : 'right'}`, {
    distance: Math.abs(xMm),
  });
  const verticalText = t(`labels.offset.${yMm < 0 ? 'up' : 'down'}`, { distance: Math.abs(yMm) });
  const summary = joinFacts(xMm !== 0 && horizontalText, yMm !== 0 && verticalText);
  const title = t('labels.offset.title');

  return (
    <Field label={title}>
      <FieldButton
        label={title}
        valueLabel={summary || t('common.fields.none')}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.sheetProps}
        title={title}
        actions={<Button label={t('common.actions.done')} onPress={sheet.close} />}
      >
        <Text tone="muted">{t('labels.offset.hint')}</Text>
        <Stepper
          text={horizontalText}
          value={xMm}
          range={OFFSET_RANGE_MM}
          decrease={{ icon: 'arrow-left', label: t('labels.offset.moveLeft') }}
          increase={{ icon: 'arrow-right', label: t('labels.offset.moveRight') }}
          onChange={(value) => setOffset({ xMm: value, yMm })}
        />
        <Stepper
          text={verticalText}
          value={yMm}
          range={OFFSET_RANGE_MM}
          decrease={{ icon: 'arrow-up', label: t('labels.offset.moveUp') }}
          increase={{ icon: 'arrow-down', label: t('labels.offset.moveDown') }}
          onChange={(value) => setOffset({ xMm, yMm: value })}
        />
      </Sheet>
    </Field>
  );
}
