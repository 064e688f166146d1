import type { DraftCase } from '../case';

const chats: DraftCase[] = [
  { kind: 'meet', chat: ['Quiet Owl: 👋 Want to grab some food?'] },
  { chat: ['Jonas: We are having a barbecue on Saturday, you should come!'] },
  { chat: ['Noor: A few of us are going to karaoke later. Are you in?'] },
  { chat: ['Me: finally done with work 🎉', 'Lena: fancy a drink by the river'] },
  {
    kind: 'pulse',
    title: 'Sunset on the hill',
    chat: ['Amber Fox: Anyone up for frisbee before it gets dark?'],
  },
  { chat: ['Mateo: I have a spare ticket for the jazz night, would you like to join me?'] },
  { chat: ['Ada: Can you help me move house on Sunday?'], steer: 'decline' },
  { chat: ['Omar: Coffee tomorrow?'] },
  {
    kind: 'group',
    title: 'Running club',
    chat: ['Yuki: Great run today', 'Yuki: Who wants to do the lake loop on Thursday?'],
  },
  { language: 'es', chat: ['Lucía: Vamos a cenar tapas esta noche, ¿te apuntas?'] },
  { language: 'es', chat: ['Diego: ¿Quieres venir al concierto del viernes?'] },
  { language: 'es', chat: ['Carmen: Mañana hacemos una fiesta en casa. ¿Te gustaría venir?'] },
  { language: 'de', chat: ['Felix: Hast du Lust, morgen klettern zu gehen?'] },
  { language: 'de', chat: ['Mia: Wir gehen gleich zum Flohmarkt. Kommst du mit?'] },
  { language: 'de', chat: ['Jan: Am Freitag ist Spieleabend bei uns, bist du dabei?'] },
];

export const invitations = chats.map((chat): DraftCase => ({ ...chat, invitation: true }));
