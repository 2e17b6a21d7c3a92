import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { MissingApiUrlScreen } from '@/components/navigation/MissingApiUrlScreen';
import { parseApiUrl } from '@/parseApiUrl';
import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';
import { registerApp } from '@/registerApp';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

if (apiUrl) registerApp(createPhoneAdapters({ apiUrl }));
else registerRootComponent(MissingApiUrlScreen);
