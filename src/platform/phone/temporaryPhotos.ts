import { Paths } from 'expo-file-system';

import type { Photos, TemporaryPhoto } from '../photos';
import { photos } from './photos';
import { moveToTemporaryDirectory } from './temporaryFiles';

async function movePhoto(photo: TemporaryPhoto): Promise<TemporaryPhoto> {
  const fileName = Paths.basename(photo.uri);
  return { ...photo, uri: await moveToTemporaryDirectory(photo.uri, fileName) };
}

/** Moves the libraries' cached copies to the temporary files, which are deleted at sign-out. */
export const temporaryPhotos: Photos = {
  async takePhoto() {
    const result = await photos.takePhoto();
    return result.status === 'taken' ? { ...result, photo: await movePhoto(result.photo) } : result;
  },
  pickPhotos: async (maxCount) => Promise.all((await photos.pickPhotos(maxCount)).map(movePhoto)),
  resizePhoto: async (photo) => movePhoto(await photos.resizePhoto(photo)),
};
