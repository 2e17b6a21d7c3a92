import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  /** Names what will happen or be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller closes it, so that it can show progress or an error. */
  onConfirm: () => void;
  onClosed?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      actions={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
      {error ? <Notice tone="danger" title={error} /> : null}
    </Sheet>
  );
}
