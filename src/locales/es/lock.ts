export const lock = {
  setting: 'Bloqueo de la app',
  title: 'Norte está bloqueado',
  message: 'Tu diario es solo para ti.',
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloquea Norte',
  enablePrompt: 'Activa el bloqueo de la app',
  disablePrompt: 'Desactiva el bloqueo de la app',
  rejectedTitle: 'Sigue bloqueado.',
  rejectedMessage: 'No pudimos confirmar que eres tú.',
  passcodeRequired: 'Para usar el bloqueo, crea un código en los ajustes de tu dispositivo.',
  passcodeRemoved: 'El bloqueo está en pausa hasta que este dispositivo vuelva a tener código.',
};
