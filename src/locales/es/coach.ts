export const coach = {
  offlineTitle: 'No tienes conexión.',
  offTitle: 'El coach de IA está desactivado.',
  offMessage: 'No se le envía nada hasta que aceptes.',
  turnOn: 'Activar',
  consentTitle: '¿Activar el coach de IA?',
  agree: 'Aceptar',
  disclosure:
    'Tu coach es una IA. Para responder, envía tus respuestas, tu propósito, tus metas, fragmentos recientes de tu diario, tus mensajes y el audio de tu voz a {{providerName}}. Nunca envía tus fotos ni los datos de tu cuenta.',
};
