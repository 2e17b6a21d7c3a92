import { router } from 'expo-router';

import { registerApp } from '@/registerApp';

import { getDevApiUrl } from './getDevApiUrl';
import { createBrowserAdapters } from './platform/createBrowserAdapters';

declare global {
  interface Window {
    /** Lets Playwright open a route without a page load. */
    relotRouter: typeof router;
  }
}

window.relotRouter = router;
registerApp(createBrowserAdapters({ apiUrl: getDevApiUrl(window.location.hostname) }));
