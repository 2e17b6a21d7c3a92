import Constants from 'expo-constants';

import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';
import { registerApp } from '@/registerApp';

import { getDevApiUrl } from './getDevApiUrl';
import { FakeBilling } from './platform/FakeBilling';
import { registerBillingDevMenu } from './platform/registerBillingDevMenu';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const billing = new FakeBilling();

void registerBillingDevMenu(billing);
registerApp({ ...createPhoneAdapters({ apiUrl: getDevApiUrl(hostname) }), billing });
