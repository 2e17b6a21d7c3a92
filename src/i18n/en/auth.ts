export const authMessages = {
  tagline: 'Stock, sales and consignors for your secondhand shop. Online or not.',
  step: 'Step {{step}} of {{stepCount}}',
  fields: {
    email: 'Email',
    emailPlaceholder: 'name@shop.example',
    password: 'Password',
    displayName: 'Your name',
    displayNameHint: 'Shown on your sales and to your team.',
    newPasswordHint: 'At least {{minLength}} characters.',
  },
  validation: {
    email: 'Enter an email address such as name@shop.example.',
    password: 'Enter your password.',
    newPassword: 'Use at least {{minLength}} characters.',
    displayName: 'Enter your name.',
    shopName: 'Enter your shop’s name.',
    locationName: 'Name the place where you sell.',
  },
  errors: {
    invalid_credentials: 'That email and password don’t match. Check both and try again.',
    email_taken: 'This email already has an account. Go back and sign in.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    network_error: 'Can’t reach Relot. Check your connection and try again.',
    unknown: 'Something went wrong. Try again in a moment.',
  },
  signOutReasons: {
    session_expired: 'Please sign in again. Your unsynced changes are safe on this device.',
    member_removed: 'You are no longer on this shop’s team.',
    shop_deleted: 'This shop has been deleted.',
  },
  signIn: { submit: 'Sign in', createShop: 'Create shop' },
  signUp: {
    title: 'Your account',
    intro: 'First you, then your shop. It takes about a minute.',
    submit: 'Continue',
  },
  createShop: {
    title: 'Create shop',
    name: 'Shop name',
    currency: 'Currency',
    commission: 'Commission',
    commissionHint:
      'Commission is what the shop keeps of a consigned sale. You can change it per item. The currency is fixed once you add an item.',
    locationName: 'First location',
    locationNamePlaceholder: 'Such as High Street',
    address: 'Address',
    signOutMessage:
      'Your account is saved. Sign in again whenever you’re ready to create your shop.',
    trialTitle: 'Free for 30 days',
    trialMessage: 'Every feature is included, and no card is needed.',
    submit: 'Create shop',
  },
  firstSync: {
    title: 'Getting your shop',
    message:
      'Your stock and sales are being copied to this device, so that Relot works offline too.',
    progress: 'Download progress',
    offlineTitle: 'You’re offline',
    offlineMessage:
      'Relot needs a connection once to get your shop. It carries on as soon as you’re back online.',
    failedTitle: 'Can’t get your shop',
    failedMessage: 'The server isn’t answering. What has arrived so far is kept.',
  },
  sessionFailed: {
    title: 'Can’t open your shop',
    message:
      'Relot couldn’t read its data on this device. Check that there is free storage, then try again.',
  },
  deviceLocation: {
    title: 'Where are you?',
    message: 'Sales made on this device count for the location that you choose.',
    submit: 'Continue',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need a connection to sign in again.',
    unsyncedTitle_one: '{{count, number}} change isn’t synced',
    unsyncedTitle_other: '{{count, number}} changes aren’t synced',
    unsyncedMessage:
      'Unsynced work stays on this device. Your team won’t see it until you sign in here again.',
    confirmUnsynced: 'Sign out anyway',
    failed: 'Couldn’t sign out. Try again.',
  },
} as const;
