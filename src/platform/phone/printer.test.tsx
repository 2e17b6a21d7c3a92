import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { files } from './files';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const JOB = { html: '<p>Receipt</p>', page: { widthPt: 595.28, heightPt: 841.89, marginPt: 40 } };

function rejectDialog(code: string) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create({ intermediates: true, overwrite: true });
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

it.each([
  ['ios', '<p>Receipt</p><style>@page { margin: 0pt; }</style>'],
  ['android', '<p>Receipt</p><style>@page { margin: 40pt; }</style>'],
] as const)('applies the margin once on %s', async (system, expectedHtml) => {
  jest.replaceProperty(Platform, 'OS', system);

  await printer.createPdf(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: expectedHtml,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    }),
  );
});

it('creates the PDF among the temporary files', async () => {
  const uri = await printer.createPdf(JOB);
  expect(new File(uri).exists).toBe(true);

  await files.deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

it('resolves when the user dismisses the print dialog', async () => {
  rejectDialog('ERR_PRINT_INCOMPLETE');

  await expect(printer.openPrintDialog(JOB)).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  rejectDialog('ERR_PRINTING_JOB_FAILED');

  await expect(printer.openPrintDialog(JOB)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
