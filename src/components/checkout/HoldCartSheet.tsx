import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField, useToast, type SheetControlProps } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useCartErrorMessage } from '@/hooks/useCart';
import { useHoldCart } from '@/hooks/useHeldCarts';

export function HoldCartSheet({
  onHeld,
  ...sheetProps
}: SheetControlProps & { onHeld: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useCartErrorMessage();
  const { mutate, isPending, error } = useHoldCart();
  const [name, setName] = useState('');
  const submit = (): void =>
    mutate(name.trim() || null, {
      onSuccess: () => {
        sheetProps.onClose();
        onHeld();
        showToast(t('checkout.held.holdDone'));
      },
    });
  return (
    <Sheet
      {...sheetProps}
      title={t('checkout.held.holdTitle')}
      actions={
        <Button label={t('checkout.held.holdConfirm')} isLoading={isPending} onPress={submit} />
      }
    >
      <TextField
        label={t('checkout.held.name')}
        placeholder={t('common.fields.optional')}
        hint={t('checkout.held.nameHint')}
        error={error ? getErrorMessage(error) : undefined}
        maxLength={LIMITS.maxNameLength}
        value={name}
        onChangeText={setName}
        onSubmit={submit}
      />
    </Sheet>
  );
}
