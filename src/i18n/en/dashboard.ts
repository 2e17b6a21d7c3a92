export const dashboardMessages = {
  revenue: 'Today’s revenue',
  comparison: 'on last {{weekday}} at this time',
  lastWeekAmount: '{{amount}} last {{weekday}} at this time',
  dayBar_one: '{{date}}: {{amount}}, {{count, number}} sale',
  dayBar_other: '{{date}}: {{amount}}, {{count, number}} sales',
  tiles: { sales: 'Sales', inStock: 'In stock', payoutsDue: 'Payouts due' },
  latestSales: 'Latest sales',
  firstSteps: {
    title: 'Get started',
    addItem: 'Add your first item',
    addItemHint: 'A title and a price are enough.',
    addAnotherItem: 'Add another item',
    scan: 'Scan a barcode',
    scanHint: 'A code that Relot doesn’t know starts a new item.',
    sell: 'Make your first sale',
    sellHint: 'It shows up here at once, online or not.',
  },
} as const;
