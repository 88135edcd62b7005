export const common = {
  appName: 'Norte',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  closeSheet: 'Cerrar el panel',
  delete: 'Eliminar',
  discard: 'Descartar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  retry: 'Reintentar',
  save: 'Guardar',
  today: 'Hoy',
  yesterday: 'Ayer',
  draftSaved: 'Borrador guardado',
  draftNotSaved: 'Borrador sin guardar',
  characterCount: '{{length, number}} / {{maxLength, number}}',
  area: 'Área de vida',
  mood: 'Ánimo',
  datePatterns: {
    long: 'D [de] MMMM [de] YYYY',
    short: 'D MMM',
    weekday: 'dddd, D [de] MMMM',
    weekdayWithYear: 'dddd, D [de] MMMM [de] YYYY',
  },
};

export const tabs = { Home: 'Inicio', Journal: 'Diario', Chat: 'Chat', Goals: 'Metas' };

export const areas = { personal: 'Personal', family: 'Familia', professional: 'Profesional' };

export const moods = {
  joyful: 'Alegría',
  grateful: 'Gratitud',
  calm: 'Calma',
  hopeful: 'Esperanza',
  proud: 'Orgullo',
  neutral: 'Neutral',
  tired: 'Cansancio',
  anxious: 'Ansiedad',
  sad: 'Tristeza',
  frustrated: 'Frustración',
  angry: 'Enojo',
};
