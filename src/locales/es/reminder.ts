export const reminder = {
  title: 'Recordatorio diario',
  heading: 'Un momento para ti, cada día',
  description: 'Elige una hora tranquila. El recordatorio nunca muestra lo que escribes.',
  toggle: 'Recordarme escribir',
  time: 'Hora',
  off: 'No',
  blocked: 'Sin permiso',
  blockedTitle: 'Las notificaciones están desactivadas.',
  blockedMessage:
    'Actívalas para Norte en los ajustes de tu dispositivo y recibirás el recordatorio.',
  preview: 'Vista previa',
  notificationTitle: '¿Cómo estás hoy?',
  notificationBody: 'Tómate un minuto para escribirlo.',
};
