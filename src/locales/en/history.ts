export const history = {
  title: 'Emotional history',
  rangeLabel: 'Period',
  range: '{{dayCount}} days',
  headlines: {
    majority: 'Mostly {{mood}}',
    mostFrequent: 'Most often {{mood}}',
    mixed: 'A mix of moods',
  },
  moodShare:
    '{{moodCount, number}} of {{entryCount, number}} entries in the last {{dayCount}} days',
  entryTotal: '{{entryCount, number}} entries in the last {{dayCount}} days',
  chartSummary:
    'Mood timeline. Days above neutral: {{positiveCount}}. Neutral: {{neutralCount}}. Below neutral: {{negativeCount}}. The calendar below opens each day.',
  trendLegend: 'Each dot is a day. The line is your trend.',
  areasTitle: 'Moods by area',
  noAreaEntries: 'No entries',
  moodCount: '{{mood}}: {{entryCount, number}}',
  calendarTitle: 'Day by day',
  monthPattern: 'MMMM YYYY',
  weekdayInitials: 'SMTWTFS',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  hintTitle: 'Add entries to see patterns.',
  hintMessage: 'Three entries in this period are enough to draw your timeline.',
  emptyDayTitle: 'Nothing on this day',
  emptyDayMessage: 'Its entries were moved or deleted.',
};
