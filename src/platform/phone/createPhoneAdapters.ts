import { Linking } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { appleSignIn } from './appleSignIn';
import { unavailableBilling } from './billing';
import { createPortableAdapters } from './createPortableAdapters';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { createNetwork } from './network';
import { printer } from './printer';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { temporaryDocumentPicker } from './temporaryDocumentPicker';
import { temporaryPhotos } from './temporaryPhotos';

export function createPhoneAdapters({ apiUrl }: { apiUrl: string }): PlatformAdapters {
  return {
    ...createPortableAdapters(apiUrl),
    databases,
    secureStorage,
    files,
    documentPicker: temporaryDocumentPicker,
    photos: temporaryPhotos,
    network: createNetwork(),
    scanner,
    printer,
    sharing,
    links: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
    DatePicker,
    appleSignIn,
    billing: unavailableBilling,
  };
}
