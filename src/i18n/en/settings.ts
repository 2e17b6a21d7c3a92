export const settingsMessages = {
  title: 'Settings',
  sections: { shop: 'Shop', device: 'This device', account: 'Account' },
} as const;
