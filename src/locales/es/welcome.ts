export const welcome = {
  taglineStart: 'Encuentra tu',
  taglineEnd: 'norte.',
  description:
    'Descubre qué le da sentido a tu vida y vívelo un poco cada día, con un coach que te conoce.',
  signIn: { apple: 'Iniciar sesión con Apple', google: 'Iniciar sesión con Google' },
  signingIn: 'Iniciando sesión…',
  note: 'Sin anuncios ni rastreo. En español e inglés.',
  cancelled: 'Se canceló el inicio de sesión.',
  failedTitle: 'No pudimos iniciar tu sesión.',
  expiredTitle: 'Tu sesión terminó.',
  expiredMessage: 'Vuelve a iniciarla. Todo lo que escribiste sigue aquí.',
};
