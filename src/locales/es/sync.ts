export const sync = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  lastSynced: 'Última vez: {{time}}',
  note: 'Todo se guarda primero en este dispositivo y después, cifrado, en tu cuenta. Si editas una entrada en dos dispositivos a la vez, Norte conserva ambas versiones.',
  time: { justNow: 'ahora', today: 'hoy, {{time}}', earlier: '{{date}}' },
  status: {
    synced: 'Todo al día',
    syncing: 'Sincronizando',
    incomplete: 'Falta algo por sincronizar',
    off: 'En pausa',
  },
  explanations: {
    synced: 'Todo lo de este dispositivo está a salvo en tu cuenta.',
    syncing: 'Puedes seguir usando Norte mientras termina.',
    incomplete: 'Lo que falta está a salvo en este dispositivo. Norte lo seguirá intentando.',
    offline:
      'No tienes conexión. Tus cambios están guardados en este dispositivo y se sincronizarán cuando la recuperes.',
    credential:
      'Este dispositivo ya no está conectado a Norte con tu cuenta de Apple. Cierra sesión y vuelve a iniciarla para reanudar la sincronización.',
  },
  row: {
    synced: 'Al día · {{time}}',
    pending_one: 'Enviando {{count, number}} cambio',
    pending_other: 'Enviando {{count, number}} cambios',
    failed: '{{count, number}} sin sincronizar',
    off: {
      offline: 'En pausa · sin red',
      credential: 'En pausa · sin sesión',
      error: 'En pausa · error',
    },
  },
  details: {
    records: 'Entradas, metas y chats',
    photos: 'Fotos',
    upToDate: 'Al día',
    waiting_one: '{{count, number}} pendiente',
    waiting_other: '{{count, number}} pendientes',
    recordsFailed: 'Algunos cambios no se sincronizaron.',
    photosFailed_one: 'Una foto no se subió.',
    photosFailed_other: '{{count, number}} fotos no se subieron.',
  },
  initial: {
    title: 'Preparando Norte',
    checking: 'Buscando lo que ya hayas escrito.',
    downloading: 'Trayendo tu diario a este dispositivo.',
    received_one: '{{count, number}} elemento hasta ahora',
    received_other: '{{count, number}} elementos hasta ahora',
    failedTitle: 'No se pudo cargar tu cuenta',
    offline:
      'Norte necesita conexión para preparar este dispositivo. Continuará en cuanto la recuperes.',
  },
  revisions: {
    title: 'Versiones',
    count_one: '{{count, number}} versión anterior',
    count_other: '{{count, number}} versiones anteriores',
    notice: 'Para que no pierdas ni una palabra.',
    description:
      'Esta entrada se modificó en más de un lugar y Norte conservó cada versión. Si restauras una, el texto actual también se queda aquí.',
    current: 'Versión actual',
    restore: 'Restaurar',
    restored: 'Versión restaurada',
    copy: 'Copiar el texto',
    copied: 'Texto copiado',
    delete: 'Eliminar esta versión',
    deleteTitle: '¿Eliminar esta versión?',
    deleteMessage: 'Se quitará de todos tus dispositivos. La entrada se conserva.',
    emptyTitle: 'No hay versiones anteriores',
    emptyMessage:
      'Si editas una entrada en dos dispositivos a la vez, la otra versión aparece aquí.',
    backToEntry: 'Volver a la entrada',
  },
  deletion: {
    heading: 'No se puede deshacer',
    items: {
      purpose: 'Tu propósito y tus respuestas',
      journal: 'Entradas, borradores y fotos',
      goals: 'Tus metas y su progreso',
      conversations: 'Chats y transcripciones de voz',
      account: 'Tu cuenta y su inicio de sesión',
    },
    exportFirst: 'Exportar antes una copia',
    confirmationLabel: 'Escribe {{word}} para confirmar',
    offline: 'Conéctate para eliminar también tu copia en la nube.',
    failed: 'La eliminación no terminó.',
    erasing: 'Eliminando tus datos',
    applied: 'Tus datos se eliminaron, así que Norte empieza de cero.',
    data: {
      description:
        'Todo esto se borra de este dispositivo, de la nube y de tus otros dispositivos. Tu sesión sigue abierta y puedes empezar de nuevo.',
      confirm: 'Eliminar todo',
      done: 'Tus datos se eliminaron',
    },
    account: {
      description:
        'Todo esto se borra de este dispositivo y de la nube, y se cierran todas tus sesiones. Desinstala Norte de tus otros dispositivos para borrar sus copias.',
      confirm: 'Eliminar mi cuenta',
      done: 'Tu cuenta se eliminó',
      incomplete: 'Se eliminaron tus datos, pero no tu cuenta. Inténtalo de nuevo en Ajustes.',
    },
  },
};
