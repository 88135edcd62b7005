export const settings = {
  title: 'Ajustes',
  groups: {
    preferences: 'Preferencias',
    privacy: 'Privacidad y datos',
    support: 'Apoyo',
    account: 'Cuenta',
  },
  appearance: 'Apariencia',
  appearanceOptions: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  language: 'Idioma',
  languageOptions: { system: 'Sistema', en: 'English', es: 'Español' },
  haptics: 'Vibración',
  aiCoach: 'Coach de IA',
  coachContext: 'Lo que ve el coach',
  archive: 'Exportar e importar',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Tu diario se queda en este dispositivo y se abrirá cuando vuelvas a iniciar sesión.',
  deleteData: 'Eliminar todos mis datos',
  deleteAccount: 'Eliminar la cuenta',
};
