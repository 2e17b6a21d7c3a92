import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { files } from './files';
import { temporaryDocumentPicker } from './temporaryDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

function selectCachedFile() {
  const file = new File(Paths.cache, 'picked.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write('Title;Price');
  const asset = { uri: file.uri, name: 'stock.csv', size: 11, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return file.uri;
}

it('returns the content of the picked file', async () => {
  selectCachedFile();

  const document = await temporaryDocumentPicker.pickDocument(['text/csv']);

  expect(await new File(document!.uri).text()).toBe('Title;Price');
});

it('leaves no copy after the temporary files are deleted', async () => {
  const cachedUri = selectCachedFile();
  const document = await temporaryDocumentPicker.pickDocument(['text/csv']);

  await files.deleteTemporaryFiles();

  expect([cachedUri, document!.uri].filter((uri) => new File(uri).exists)).toEqual([]);
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(temporaryDocumentPicker.pickDocument(['text/csv'])).resolves.toBeNull();
});
