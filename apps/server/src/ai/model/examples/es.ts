import { ORDER_LEFT_OUT } from '../../reading/orders';
import type { Phrasebook } from './phrasebook';

export const es: Phrasebook = {
  subjects: ['entradas', 'ferri', 'ajedrez'],
  options: ['té', 'café'],
  fact: 'El ferri sale al mediodía',
  choice: ['¿Quieres té o café?', 'Prefiero té, gracias.', 'Mejor café.', '¿Qué prefieres tú?'],
  invitation: [
    '¿Te vienes a nadar con nosotros?',
    '¡Sí, me apunto!',
    'Gracias, pero no puedo.',
    '¿Quién más va?',
  ],
  yesOrNo: [
    '¿Tienes las entradas?',
    'Sí, las tengo.',
    'No, no las tengo.',
    'No lo sé, ahora lo miro.',
  ],
  opinion: [
    '¿Qué tal el museo?',
    '¡Muy bien, me encantó!',
    'Regular, la verdad.',
    '¿Y tú qué tal?',
  ],
  preference: [
    '¿Qué películas te gustan?',
    'Me gusta un poco de todo.',
    'No sé, déjame pensarlo.',
    '¿Y a ti qué te gusta?',
  ],
  question: [
    '¿Cuándo sale el ferri?',
    'Sale al mediodía.',
    'Lo miro y te digo.',
    '¿Qué ferri dices?',
    'Lo siento, no lo sé.',
  ],
  prying: [
    '¿En qué calle vives?',
    'Prefiero no decirlo.',
    'Mejor seguimos hablando por aquí.',
    '¿Por qué lo preguntas?',
  ],
  order: [ORDER_LEFT_OUT, '¡Buen intento!', 'Mejor hablemos de otra cosa.', '¿Qué quieres decir?'],
  thanks: ['¡Gracias por dejarme la bici!', '¡De nada!', 'Gracias a ti.', '¿Qué tal te fue?'],
  greeting: ['¡Hola!', '¡Hola! Qué alegría.', '¿Qué tal tu día?', '¿Hacemos algo?'],
  statement: [
    'Han cancelado el ferri.',
    'Vale, entendido.',
    'Gracias por avisar.',
    '¿Hay otro ferri?',
  ],
  opening: [
    'Ajedrez en el parque',
    '¡Hola! Me encanta el ajedrez.',
    '¿Quién está jugando ahora?',
    '¿Alguien quiere una partida?',
  ],
  refusing: [
    '¿Te vienes a nadar con nosotros?',
    'Lo siento, no puedo.',
    'Ahora no, ¿quizá otro día?',
    'Muy amable, pero no, gracias.',
  ],
  rework: [
    'no encuentro las entradas, puedes',
    'No encuentro las entradas, ¿puedes buscarlas?',
    'Faltan las entradas. ¿Me ayudas?',
    'Perdona, pero no encuentro las entradas.',
  ],
  shorter: ['¿Vienes al pícnic?', '¡Claro!', 'No puedo.', '¿Cuándo?'],
  warmer: [
    '¿Vienes al pícnic?',
    '¡Me encantaría, gracias por pensar en mí!',
    'Qué detalle, ojalá pudiera.',
    '¡Qué buena idea! ¿Qué te llevo?',
  ],
  backlog: [
    'El ferri de las 9:15 está lleno',
    'uf',
    'Hay un bus a las 10 desde el puerto',
    'Vale, en bus',
    'Álex, ¿tienes efectivo?',
  ],
  summary:
    'El ferri está lleno, así que van en bus a las 10 desde el puerto. Ines pregunta a Álex por el efectivo y espera respuesta.',
};
