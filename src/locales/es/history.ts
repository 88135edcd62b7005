export const history = {
  title: 'Historial emocional',
  rangeLabel: 'Periodo',
  range: '{{dayCount}} días',
  headlines: {
    majority: 'Sobre todo, {{mood}}',
    mostFrequent: 'Lo más frecuente: {{mood}}',
    mixed: 'Un poco de todo',
  },
  moodShare:
    '{{moodCount, number}} de {{entryCount, number}} entradas en los últimos {{dayCount}} días',
  entryTotal: '{{entryCount, number}} entradas en los últimos {{dayCount}} días',
  chartSummary:
    'Evolución del ánimo. Días por encima de lo neutral: {{positiveCount}}. Neutrales: {{neutralCount}}. Por debajo: {{negativeCount}}. El calendario de abajo abre cada día.',
  trendLegend: 'Cada punto es un día; la línea, tu tendencia.',
  areasTitle: 'Ánimo por área',
  noAreaEntries: 'Sin entradas',
  moodCount: '{{mood}}: {{entryCount, number}}',
  calendarTitle: 'Día a día',
  monthPattern: 'MMMM [de] YYYY',
  weekdayInitials: 'DLMMJVS',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  hintTitle: 'Añade entradas para ver patrones.',
  hintMessage: 'Con tres entradas en este periodo ya podemos dibujar tu evolución.',
  emptyDayTitle: 'No hay nada este día',
  emptyDayMessage: 'Sus entradas se movieron o se eliminaron.',
};
