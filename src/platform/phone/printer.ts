import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer, PrintJob } from '../printer';
import { hasErrorCode } from './hasErrorCode';
import { moveToTemporaryDirectory } from './temporaryFiles';

async function createPdf({ html, page }: PrintJob): Promise<string> {
  const { widthPt, heightPt, marginPt } = page;
  // iOS takes its margins from the `margins` option, Android from the @page rule.
  const cssMarginPt = Platform.OS === 'ios' ? 0 : marginPt;
  const { uri } = await printToFileAsync({
    html: `${html}<style>@page { margin: ${cssMarginPt}pt; }</style>`,
    width: Math.round(widthPt),
    height: Math.round(heightPt),
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Android would otherwise scale the text by the system font size.
    textZoom: 100,
  });
  return moveToTemporaryDirectory(uri, 'document.pdf');
}

export const printer: Printer = {
  createPdf,

  async openPrintDialog(job) {
    try {
      // Android ignores the page size when it prints HTML directly.
      await printAsync({ uri: await createPdf(job) });
    } catch (error) {
      // iOS rejects when the user dismisses the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
