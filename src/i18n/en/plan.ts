export const planMessages = {
  title: 'Plan',
  seePlans: 'See plans',
  notNow: 'Not now',
  acknowledge: 'Got it',
  names: { trial: 'Free trial', single: 'Single store', network: 'Network', expired: 'No plan' },
  trial: {
    daysLeft_one: 'Free trial · {{count, number}}\u00a0day\u00a0left',
    daysLeft_other: 'Free trial · {{count, number}}\u00a0days\u00a0left',
    progress: 'Trial used',
    endsOn: 'You have everything in Network until {{date}}.',
  },
  current: 'Your plan',
  audiences: { single: 'For a shop that you run alone', network: 'For a team, or several shops' },
  features: {
    oneMember: 'One person',
    oneLocation: 'One location',
    support: 'Support by email',
    unlimitedMembers: 'Unlimited people',
    unlimitedLocations: 'Unlimited locations',
    prioritySupport: 'Priority support',
  },
  sharedFeatures:
    'Both plans include stock, checkout, consignors, statistics, export, offline use and daily backups.',
  priceHint: 'The app store shows the price before you confirm.',
  choose: 'Choose {{plan}}',
  subscribed: 'You’re on the {{plan}} plan',
  restore: 'Restore purchase',
  offline: 'Connect to the internet to change your plan.',
  storeUnavailable: {
    title: 'You can’t subscribe in the app yet',
    message: 'Paying through the app store isn’t available. Contact us and we’ll set up your plan.',
  },
  failures: {
    failed: 'The purchase didn’t go through, and your plan hasn’t changed. Try again.',
    unavailable: 'The app store isn’t available. Your plan hasn’t changed.',
    nothingToRestore: 'This store account has no running subscription.',
    invalidReceipt: 'Relot couldn’t confirm this purchase. Contact support and we’ll sort it out.',
    unconfirmed:
      'Your purchase is safe, but Relot couldn’t be reached. Tap Restore purchase when you’re online.',
  },
  downgrade: {
    title: 'Switch to Single store?',
    message: 'Nothing is deleted, and you can move to Network at any time.',
    members_one: '{{count, number}} other person will only be able to view',
    members_other: '{{count, number}} other people will only be able to view',
    locations: 'Only one location will take new items',
    locationsDetail: 'You choose it next. Stock elsewhere can still be sold or moved there.',
    confirm: 'Continue',
  },
  primaryLocation: {
    label: 'Main location',
    hint: 'New items go here. Stock elsewhere can still be sold or moved here.',
  },
  denied: {
    askOwner: '{{explanation}} Ask the shop’s owner to change the plan.',
    expired: {
      title: 'Your plan has ended',
      message:
        'New items and sales need a plan. You can still look at everything, export, refund and pay consignors.',
      staffMessage: 'New items and sales need a plan. Ask the shop’s owner to choose one.',
    },
    memberLimit: {
      title: 'Upgrade to add your team',
      message: 'The Single store plan is for one person. Network has room for your whole team.',
    },
    locationLimit: {
      title: 'Upgrade to add locations',
      message: 'The Single store plan has one location. Network has as many as you need.',
    },
    readOnly: {
      title: 'You can only view',
      message: 'The Single store plan lets one person make changes. Network lets everyone.',
    },
    primaryLocation: {
      title: 'One location takes new stock',
      message:
        'On the Single store plan, items go to your main location. Network lets you use all.',
    },
  },
} as const;
