export const planMessages = {
  title: 'Plan',
  seePlans: 'See plans',
  notNow: 'Not now',
  acknowledge: 'Got it',
  names: { trial: 'Free trial', single: 'Single store', network: 'Network', expired: 'No plan' },
  denied: {
    askOwner: '{{explanation}} Ask the shop’s owner to change the plan.',
    expired: {
      title: 'Your plan has ended',
      message:
        'New items and sales need a plan. You can still look at everything, export, refund and pay consignors.',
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
      message: 'On the Single store plan, items go to your main location. Network lets you use all.',
    },
  },
} as const;
