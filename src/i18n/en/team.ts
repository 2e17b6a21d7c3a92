export const teamMessages = {
  title: 'Team',
  open: 'Open Team',
  offline: 'Connect to the internet to see and change your team.',
  people: 'People',
  you: '{{name}} (you)',
  readOnly: 'View only',
  lastSynced: 'Synced {{time}}',
  neverSynced: 'Hasn’t synced yet',
  staffHint:
    'Staff add items and sell. They can’t refund, pay consignors, export or see consignors’ contact details.',
  invite: {
    create: 'Invite someone',
    section: 'Invite codes',
    validUntil: 'For one person, until {{date}}',
    copy: 'Copy',
    share: 'Share',
    shareText:
      'Join {{shopName}} on Relot: open the app, tap “Join with invite code” and enter {{code}}. The code works once, until {{date}}.',
    shareFailed: 'Couldn’t share the code. Copy it instead.',
    revokeCode: 'Revoke {{code}}',
    revokeTitle: 'Revoke {{code}}?',
    revokeMessage: 'Nobody will be able to join with this code.',
    revoke: 'Revoke',
    revoked: 'Code revoked',
  },
  role: {
    owner: {
      action: 'Make owner',
      title: 'Make {{name}} an owner?',
      message:
        'Owners can do everything: refund, pay consignors, export, change the plan, remove other owners and delete the shop.',
    },
    staff: {
      action: 'Make staff',
      title: 'Make {{name}} staff?',
      message:
        'Staff add items and sell. They can’t refund, pay consignors, export or manage the team.',
    },
    changed: 'Role changed',
  },
  remove: {
    action: 'Remove from team',
    title: 'Remove {{name}}?',
    message:
      'They lose access at once, and the shop is erased from their devices. Their past sales stay.',
    unsyncedWarning:
      'Sales made offline before now still arrive if they reconnect within 7 days. Other unsynced work is lost.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  devices: {
    title: 'Devices',
    menuTitle: 'Signed-in devices',
    menuCaption: 'Sign out a lost phone',
    offline: 'Connect to the internet to see which devices are signed in.',
    unnamed: 'New device',
    register: '{{memberName}} · Register {{registerCode}}',
    current: 'This device',
    signOutDevice: 'Sign out {{name}} of {{memberName}}',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage:
      'It is signed out as soon as it connects, and {{memberName}} has to sign in again to use it.',
    signedOut: 'Device signed out',
  },
} as const;
