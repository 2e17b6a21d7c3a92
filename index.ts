import '@expo/metro-runtime';

import { parseApiUrl } from '@/parseApiUrl';
import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';
import { registerApp } from '@/registerApp';

registerApp(createPhoneAdapters({ apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) }));
