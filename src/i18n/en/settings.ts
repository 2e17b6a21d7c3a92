export const settingsMessages = {
  title: 'Settings',
  sections: {
    shop: 'Shop',
    device: 'This device',
    help: 'Safety and help',
    account: 'Account',
    deletion: 'Delete data',
  },
  offlineTitle: 'You’re offline',
  copied: 'Copied',
  copyFailed: 'Couldn’t copy. Try again.',
  location: 'Location',
  locationTitle: 'Where does this device sell?',
  theme: 'Appearance',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  systemLanguage: 'Automatic',
  shop: {
    title: 'Shop details',
    taxNumber: 'Tax number',
    documentsHint: 'Name, address and tax number are printed on your documents.',
    skuPrefix: 'SKU prefix',
    skuPrefixInvalid: 'Use 2 to 4 letters, A to Z.',
    defaultsHint: 'Both apply to new items. Existing SKUs and commissions stay as they are.',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides when your day starts. Past sales keep their date.',
    timeZoneUnsupported: 'This phone doesn’t know that time zone. Choose a neighbouring one.',
    currencyHint: 'You can change it until you add your first item.',
    currencyFixed: 'The currency is fixed, because your shop has items.',
    saved: 'Shop details saved',
  },
  backups: {
    title: 'Backups',
    failedBadge: 'Failed',
    offline: 'Connect to the internet to see when your shop was last backed up.',
    lastSuccess: 'Last backup',
    lastFailure: 'Failed attempt',
    retention: 'Kept for',
    dayCount_one: '{{count, number}} day',
    dayCount_other: '{{count, number}} days',
    explanation:
      'Once a day, everything that has synced is copied and encrypted, photos included. To go back to a backup, contact support.',
    states: {
      succeeded: { title: 'Your shop is backed up', message: 'There is nothing you need to do.' },
      none: { title: 'No backup yet', message: 'The first one is due within a day.' },
      overdue: {
        title: 'The backup is overdue',
        message: 'None has been made for over two days. Please contact support.',
      },
      failed: {
        title: 'The last backup failed',
        message: 'Your shop’s data is unharmed. Contact support if this is still here tomorrow.',
      },
    },
  },
  support: {
    title: 'Contact support',
    offline: 'Connect to the internet to write to us.',
    standard: {
      title: 'How can we help?',
      message: 'Tell us what you were doing and what happened. A screenshot helps.',
      subject: 'Relot support: {{shopName}}',
    },
    priority: {
      title: 'You have priority support',
      message: 'Your email is marked as priority. Tell us what you were doing and what happened.',
      subject: '[Priority] Relot support: {{shopName}}',
    },
    body: '\n\nShop ID: {{shopId}}\nPlan: {{plan}}',
    write: 'Write an email',
    noMailApp: {
      title: 'No mail app is set up',
      message: 'Tap the address to copy it, and write to us from your usual email.',
    },
  },
  deletion: {
    title: 'Delete shop',
    offline: 'Connect to the internet to request or cancel the deletion.',
    exportTitle: 'Export your records first',
    exportMessage: 'You may have to keep your sales and payouts for tax.',
    consequences: {
      gracePeriod: {
        title: '30 days to change your mind',
        message: 'The shop works as usual until then, and any owner can cancel.',
      },
      data: {
        title: 'Then everything is deleted',
        message:
          'Items, photos, sales, consignors, contracts and payouts. Backups that hold them run out 30 days later.',
      },
      team: {
        title: 'For your whole team',
        message:
          'Everyone’s account is deleted, and each device erases its copy when it next connects.',
      },
    },
    confirmTitle: 'Delete {{shopName}}?',
    confirmMessage:
      'In 30 days all its items, photos, sales, consignors and accounts are deleted for good.',
    confirm: 'Delete in 30 days',
    scheduledTitle: 'This shop will be deleted on {{date}}',
    scheduledMessage: 'A confirmation goes to the owners by email. You can cancel until then.',
    askOwner: 'An owner can still cancel this.',
    cancel: 'Cancel deletion',
    cancelled: 'Deletion cancelled. Your shop stays.',
  },
} as const;
