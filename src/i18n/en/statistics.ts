export const statisticsMessages = {
  title: 'Statistics',
  period: {
    label: 'Period',
    kinds: { day: 'Day', week: 'Week', month: 'Month', year: 'Year', custom: 'Custom' },
    previous: 'Previous period',
    next: 'Next period',
    from: 'From',
    to: 'To',
    range: '{{from}} – {{to}}',
  },
} as const;
