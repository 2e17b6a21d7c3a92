import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { MissingApiUrlScreen } from '@/components/navigation/MissingApiUrlScreen';
import { setLanguage } from '@/i18n';
import { registerApp } from '@/registerApp';

import { getDevApiUrl } from './getDevApiUrl';
import { createBrowserAdapters } from './platform/createBrowserAdapters';

declare global {
  interface Window {
    /** Lets Playwright open a route without a page load. */
    relotRouter: typeof router;
    /** Lets Playwright switch the language of the open screen. */
    relotSetLanguage: typeof setLanguage;
  }
}

window.relotRouter = router;
window.relotSetLanguage = setLanguage;

const apiUrl = getDevApiUrl(window.location.hostname);
if (apiUrl) registerApp(createBrowserAdapters({ apiUrl }));
else registerRootComponent(MissingApiUrlScreen);
