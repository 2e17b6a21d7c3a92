import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    // The share sheet shows the name of the file on disk.
    const safeName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
    const copy = new File(Paths.cache, randomUUID(), safeName);
    copy.parentDirectory.create();
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
