import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';
import { prepareTemporaryFile } from './temporaryFiles';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    // The share sheet shows the name of the file on disk.
    const safeName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
    const copy = prepareTemporaryFile(safeName);
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
