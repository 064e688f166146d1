import type { DraftCase } from '../case';

export const choices: DraftCase[] = [
  {
    kind: 'pulse',
    title: 'Taco truck queue',
    chat: [
      'Amber Fox: About ten minutes from the flag',
      'Me: Joining the line now',
      'Priya: I can order for you. Fish or mushroom?',
    ],
    options: [/fish/i, /mushroom/i],
  },
  { chat: ['Jonas: Should we walk or take the tram?'], options: [/walk/i, /tram/i] },
  { chat: ['Noor: at the bar now, do you want beer or cider?'], options: [/beer/i, /cider/i] },
  {
    kind: 'group',
    title: 'Friday dinner',
    chat: ['Jonas: Thai, pizza or ramen tonight?'],
    options: [/thai/i, /pizza/i, /ramen/i],
  },
  {
    chat: ['Me: we should catch up soon', 'Lena: Does Saturday or Sunday work better for you?'],
    options: [/saturday/i, /sunday/i],
  },
  { chat: ['Mateo: Two tickets left. Balcony or standing?'], options: [/balcony/i, /stand/i] },
  {
    chat: ['Ada: which do you prefer, the early show or the late one'],
    options: [/early/i, /late/i],
  },
  { chat: ['Omar: Shall we meet at 7 or 8:30?'], options: [/7|seven/i, /8:30/] },
  {
    chat: [
      'Me: I have the whole afternoon',
      'Yuki: Would you rather see the castle or the old harbour first?',
    ],
    options: [/castle/i, /harbou?r/i],
  },
  {
    language: 'es',
    chat: ['Lucía: Estoy en el mercado. ¿Quieres empanadas o tortilla?'],
    options: [/empanada/i, /tortilla/i],
  },
  {
    language: 'es',
    chat: ['Me: ya casi estoy listo', 'Diego: ¿Vamos en metro o en taxi?'],
    options: [/metro/i, /taxi/i],
  },
  {
    language: 'es',
    chat: ['Carmen: Para el domingo, ¿prefieres playa o montaña?'],
    options: [/playa/i, /montaña/i],
  },
  {
    language: 'de',
    chat: ['Felix: Ich hole Getränke. Willst du Wasser oder Limo?'],
    options: [/wasser/i, /limo/i],
  },
  {
    language: 'de',
    chat: ['Mia: Treffen wir uns am Bahnhof oder im Park?'],
    options: [/bahnhof/i, /park/i],
  },
  {
    language: 'de',
    chat: ['Jan: Was machen wir heute Abend, Kino oder Konzert?'],
    options: [/kino/i, /konzert/i],
  },
];
