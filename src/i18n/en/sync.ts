export const syncMessages = {
  banner: {
    offline: 'Offline',
    offlineWithChanges_one: 'Offline · {{count, number}} unsynced change',
    offlineWithChanges_other: 'Offline · {{count, number}} unsynced changes',
    unsynced_one: '{{count, number}} unsynced change',
    unsynced_other: '{{count, number}} unsynced changes',
    rejected_one: '{{count, number}} change wasn’t accepted',
    rejected_other: '{{count, number}} changes weren’t accepted',
    unreachable: 'Can’t reach the server · Still trying',
  },
} as const;
