import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { useToast } from '@/components/ui';
import type { PrintJob } from '@/platform/printer';

/** In code points, so that a file name stays within 255 bytes. */
const MAX_NAME_LENGTH = 60;

export interface DocumentSource {
  /** The shared file's name, without an extension. */
  name: string;
  render: () => PrintJob | Promise<PrintJob>;
}

interface DocumentActions {
  sharePdf: (source: DocumentSource) => void;
  print: (source: DocumentSource) => void;
  isSharing: boolean;
  isPrinting: boolean;
}

/** Shares or prints any document, and reports a failure in a toast. */
export function useDocumentActions(): DocumentActions {
  const { t } = useTranslation();
  const { printer, sharing } = usePlatform();
  const showToast = useToast();

  const shareMutation = useMutation({
    async mutationFn({ name, render }: DocumentSource) {
      const uri = await printer.createPdf(await render());
      const fileName = `${[...name].slice(0, MAX_NAME_LENGTH).join('')}.pdf`;
      await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
    },
    onError: () => showToast(t('documents.shareFailed'), { isError: true }),
  });
  const printMutation = useMutation({
    mutationFn: async ({ render }: DocumentSource) => printer.openPrintDialog(await render()),
    onError: () => showToast(t('documents.printFailed'), { isError: true }),
  });

  return {
    sharePdf: shareMutation.mutate,
    print: printMutation.mutate,
    isSharing: shareMutation.isPending,
    isPrinting: printMutation.isPending,
  };
}
