import type { en } from './en';

export const es: typeof en = {
  answers: {
    passions: 'Me encanta trabajar la madera y enseñar. En el taller se me van las horas.',
    talents: 'Sé explicar lo enredado de forma sencilla. La gente se relaja cuando la acompaño.',
    values: 'Valoro la paciencia y la honestidad. Prefiero hacerlo despacio y bien.',
    vision: 'Quiero abrir un taller pequeño donde cualquiera pueda empezar.',
  },
  statements: [
    'Hacer cosas útiles con mis manos y compartir cómo se hacen.',
    'Ayudar a la gente a sentirse capaz, enseñando con calidez y creando cosas que duren.',
  ],
  analysis: {
    positiveEmotion: 'Te iluminas cuando alguien por fin entiende algo. Busca más momentos así.',
    engagement:
      'En el taller se te van las horas. Reserva una tarde a la semana para trabajar con las manos.',
    relationships: 'Enseñar es tu forma de querer. Dale más espacio en los domingos en familia.',
    meaning: 'Quieres que tu trabajo perdure. Escribe para quién lo haces.',
    accomplishment:
      'Insistes en lo difícil hasta que encaja. Elige una pieza pequeña para terminar este mes.',
  },
  goals: {
    teaching: {
      title: 'Dar una clase gratuita de carpintería',
      specific: 'Dar una clase de iniciación de dos horas en la biblioteca.',
      measurable: 'Seis personas se llevan una caja terminada.',
      achievable: 'Ya tienes las herramientas y el temario.',
      relevant: 'Reúne enseñar y crear en un mismo lugar.',
    },
    walking: {
      title: 'Caminar con papá los domingos',
      specific: 'Recorrer el sendero del lago cada domingo por la mañana.',
      measurable: 'Doce paseos, anotados en el diario.',
      achievable: 'Vive a diez minutos y le gusta la ruta.',
      relevant: 'El tiempo sin prisa los mantiene cerca.',
    },
    writing: {
      title: 'Escribir 12 guías breves',
      specific: 'Una página sobre un ensamble o una herramienta, cada dos semanas.',
      measurable: 'Doce guías, probadas por alguien que empieza.',
      achievable: 'Tus notas del taller ya son la mitad del texto.',
      relevant: 'Lo que enseñas perdura cuando queda escrito.',
    },
    building: {
      title: 'Construir un buen banco de trabajo',
      specific: 'Construir un banco plano y firme con roble recuperado.',
      measurable: 'El banco queda nivelado y con la prensa montada.',
      achievable: 'La madera ya está en el garaje.',
      relevant: 'Todo lo demás se hará sobre él.',
    },
  },
  voice: {
    title: 'Conversación con Sol',
    summary:
      'Pusiste nombre al miedo detrás de la clase: que no vaya nadie. Un primer paso es invitar a tres amistades.',
    turns: [
      'Dijiste que la clase te queda grande. ¿Cuál es la versión más pequeña que aún se sentiría real?',
      'Quizá tres amistades en mi garaje, un sábado.',
      'Eso ya suena a una clase. ¿A quién invitarías primero?',
    ],
  },
  chat: {
    question: 'Sigo aplazando la clase. ¿Por qué, si la deseo tanto?',
    reply:
      'Quizá sea justo por eso. Escribiste que tu miedo es **que no vaya nadie**, y esta clase es la meta más cercana a tu propósito.\n\nTambién insististe cuatro veces con aquel ensamble. ¿Cómo sería un primer intento imperfecto de la clase?',
  },
};
