import { File, Paths } from 'expo-file-system';

import { files } from './files';
import { photos } from './photos';
import { temporaryPhotos } from './temporaryPhotos';

jest.mock('./photos');
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const cachedFile = new File(Paths.cache, 'photo.heic');
const cachedPhoto = { uri: cachedFile.uri, width: 40, height: 30 };

beforeEach(() => {
  cachedFile.create({ intermediates: true, overwrite: true });
  cachedFile.write('pixels');
  jest.mocked(photos).takePhoto.mockResolvedValue({ status: 'taken', photo: cachedPhoto });
  jest.mocked(photos).pickPhotos.mockResolvedValue([cachedPhoto]);
  jest.mocked(photos).resizePhoto.mockResolvedValue(cachedPhoto);
});

it('returns the content of a picked photo', async () => {
  const [photo] = await temporaryPhotos.pickPhotos(1);

  expect(await new File(photo!.uri).text()).toBe('pixels');
});

it.each([
  ['taken', () => temporaryPhotos.takePhoto()],
  ['picked', () => temporaryPhotos.pickPhotos(1)],
  ['resized', () => temporaryPhotos.resizePhoto(cachedPhoto)],
])("leaves no copy of a %s photo in the library's cache", async (_name, createPhoto) => {
  await createPhoto();

  expect(new File(cachedPhoto.uri).exists).toBe(false);
});

it('deletes a photo with the temporary files', async () => {
  const { uri } = await temporaryPhotos.resizePhoto(cachedPhoto);

  await files.deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});
