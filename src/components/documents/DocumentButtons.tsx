import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useDocumentActions, type DocumentSource } from '@/hooks/useDocumentActions';

/** "Share PDF" and "Print", for a `ButtonRow` or a screen's `actions`. */
export function DocumentButtons(source: DocumentSource): ReactElement {
  const { t } = useTranslation();
  const { sharePdf, print, isSharing, isPrinting } = useDocumentActions();
  return (
    <>
      <Button
        variant="secondary"
        icon="share"
        label={t('documents.sharePdf')}
        isLoading={isSharing}
        onPress={() => sharePdf(source)}
      />
      <Button
        variant="secondary"
        icon="printer"
        collapsedIcon="printer"
        label={t('documents.print')}
        isLoading={isPrinting}
        onPress={() => print(source)}
      />
    </>
  );
}
