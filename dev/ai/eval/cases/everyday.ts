import type { DraftCase } from '../case';

export const everyday: DraftCase[] = [
  { chat: ['Noor: Thank you so much for the lift yesterday!'] },
  { chat: ['Me: just got out', 'Jonas: How was the interview?'] },
  { chat: ['Lena: My train is delayed by half an hour'] },
  {
    chat: [
      'Mateo: Doors open at 19:30',
      'Me: great',
      'Mateo: wait I forgot, when do the doors open?',
    ],
    topic: /19:30|7:30/,
  },
  { chat: ['Ada: Where did you park the car?'] },
  { chat: ['Omar: Have you seen my blue jacket?'] },
  { language: 'es', chat: ['Lucía: ¡Muchas gracias por la cena de ayer!'] },
  { language: 'de', chat: ['Felix: Ich habe die Prüfung bestanden!'] },
  { language: 'es', chat: ['Diego: Llego diez minutos tarde, hay mucho tráfico'] },
  { chat: ['Yuki: I got the job!!'], steer: 'warmer' },
  {
    chat: ['Noor: Do you want to see the new exhibition with me next week?'],
    steer: 'shorter',
    invitation: true,
  },
  { language: 'de', chat: ['Mia: Wie war dein Urlaub?'] },
];

export const openers: DraftCase[] = [
  {
    kind: 'pulse',
    title: 'Taco truck queue',
    facts: ['About this pulse: How long is it right now?'],
    chat: [],
    topic: /taco|queue|line/i,
  },
  {
    kind: 'meet',
    facts: [
      'My card: up for food; likes live music, running',
      'Their card: up for food; likes live music, film; speaks en; says "First night in town, hunting for dumplings"',
    ],
    chat: [],
    topic: /music|dumpling|food|film/i,
  },
  { kind: 'pulse', title: 'Morning swim at the lake', chat: [], topic: /swim|lake|water/i },
];

export const reworks: DraftCase[] = [
  { chat: ['Jonas: Are you close?'], typed: 'running late, be there in', topic: /late/i },
  {
    language: 'es',
    chat: ['Lucía: ¿Vienes mañana?'],
    typed: 'no puedo porque tengo que trabajar',
    topic: /trabaj/i,
  },
  { chat: ['Lena: See you at the picnic'], typed: 'can u bring a blanket', topic: /blanket/i },
];
