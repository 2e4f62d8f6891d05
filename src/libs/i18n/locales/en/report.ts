export const report = {
  header: 'Business report',
  modes: { month: 'Month', quarter: 'Quarter', year: 'Year', custom: 'Range' },
  previousPeriod: 'Previous period',
  nextPeriod: 'Next period',
  from: 'From',
  to: 'To',
  quarterTitle: 'Q{{quarter}} {{year}}',
  quarterShort: 'Q{{quarter}}\n{{year}}',
  estimatedValue: 'Estimated deposit value',
  estimatedWeight: 'estimated weight',
  pickups_one: 'pickup',
  pickups_other: 'pickups',
  barLabel: '{{from}} to {{to}}: {{value}}',
  pendingPickups_one:
    '{{count}} more pickup will be included when its return is logged, within 72 hours.',
  pendingPickups_other:
    '{{count}} more pickups will be included when their return is logged, within 72 hours.',
  method:
    'Completed packages, dated by pickup in Polish time. The weight assumes 30 g a plastic bottle, 15 g a can and 350 g a glass bottle.',
  emptyTitle: 'No completed pickups',
  emptyMessage: 'Choose another period, or post what you have collected.',
  post: 'Post a package',
  export: 'Export CSV',
  fileName: 'kapsel-report-{{from}}-{{to}}.csv',
};
