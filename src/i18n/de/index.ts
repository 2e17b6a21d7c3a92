import type { Catalog } from '../translation';
import { authMessages } from './auth';
import { catalogMessages } from './catalog';
import { checkoutMessages } from './checkout';
import { commonMessages } from './common';
import { consignorsMessages } from './consignors';
import { contractsMessages } from './contracts';
import { currenciesMessages } from './currencies';
import { dashboardMessages } from './dashboard';
import { documentsMessages } from './documents';
import { exportMessages } from './export';
import { importMessages } from './import';
import { inventoryMessages } from './inventory';
import { inventoryCountMessages } from './inventoryCount';
import { itemEditorMessages } from './itemEditor';
import { labelsMessages } from './labels';
import { payoutsMessages } from './payouts';
import { photosMessages } from './photos';
import { planMessages } from './plan';
import { registerMessages } from './register';
import { salesMessages } from './sales';
import { scannerMessages } from './scanner';
import { settingsMessages } from './settings';
import { statisticsMessages } from './statistics';
import { syncMessages } from './sync';
import { teamMessages } from './team';
import { vatMessages } from './vat';

export const de: Catalog = {
  auth: authMessages,
  catalog: catalogMessages,
  checkout: checkoutMessages,
  common: commonMessages,
  consignors: consignorsMessages,
  contracts: contractsMessages,
  currencies: currenciesMessages,
  dashboard: dashboardMessages,
  documents: documentsMessages,
  export: exportMessages,
  import: importMessages,
  inventory: inventoryMessages,
  inventoryCount: inventoryCountMessages,
  itemEditor: itemEditorMessages,
  labels: labelsMessages,
  payouts: payoutsMessages,
  photos: photosMessages,
  plan: planMessages,
  register: registerMessages,
  sales: salesMessages,
  scanner: scannerMessages,
  settings: settingsMessages,
  statistics: statisticsMessages,
  sync: syncMessages,
  team: teamMessages,
  vat: vatMessages,
};
