import type { DocumentPicker } from '../documentPicker';
import { documentPicker } from './documentPicker';
import { moveToTemporaryDirectory } from './temporaryFiles';

/** Moves the picker's cached copy to the temporary files, which are deleted at sign-out. */
export const temporaryDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const document = await documentPicker.pickDocument(mimeTypes);
    if (!document) return null;
    return { ...document, uri: await moveToTemporaryDirectory(document.uri, 'document') };
  },
};
