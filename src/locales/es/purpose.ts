export const purpose = {
  title: 'Tu propósito',
  versionAndDate: 'Versión {{version}} · {{date}}',
  analysisTitle: 'Por qué encaja contigo',
  elements: {
    positiveEmotion: 'Emociones positivas',
    engagement: 'Compromiso',
    relationships: 'Relaciones',
    meaning: 'Sentido',
    accomplishment: 'Logro',
  },
  sourcesTitle: 'A partir de tu diario',
  showAllSources: 'Ver las {{entryCount}}',
  versions: 'Versiones',
  earlierTitle: 'Esta es una versión anterior.',
  earlierMessage: 'Tu propósito ha crecido desde entonces.',
  showCurrent: 'Ver la actual',
  regenerate: 'Regenerar',
  regenerateTitle: '¿Escribir una nueva versión?',
  regenerateMessage:
    'Se basará en tus respuestas, tus últimas 30 entradas y tus metas. Antes puedes revisar tus respuestas, y esta versión se conserva.',
  regenerateConfirm: 'Continuar',
  suggestGoals: 'Sugerir metas',
};
