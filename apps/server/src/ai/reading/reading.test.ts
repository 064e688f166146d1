import { describe, expect, it } from 'vitest';
import { sceneOf } from '../../../../../dev/ai/sceneOf';
import { pickTarget, waitingForMe } from './awaiting';
import { detectLanguage } from './language';

describe('the language', () => {
  it.each([
    [null, 'ok'],
    [null, '👍'],
    [null, 'Taco truck queue'],
    ['en', 'Pizza or sushi for dinner?'],
    ['es', '¿Te vienes a cenar con nosotros?'],
    ['de', 'Danke dir, bis morgen!'],
    ['fr', 'Tu viens avec nous ce soir ?'],
    ['it', 'Vieni con noi al concerto stasera?'],
    ['pt', 'Você quer ir ao show com a gente hoje?'],
    ['he', 'שלום מה נשמע'],
    ['ja', '今夜ラーメンを食べに行きませんか？'],
  ])('is %s for "%s"', (language, text) => {
    expect(detectLanguage([text])).toBe(language);
  });

  it('of a short message is that of the messages before it', () => {
    expect(detectLanguage(['ok', 'Wir treffen uns morgen am Bahnhof'])).toBe('de');
  });
});

describe('what awaits my answer', () => {
  const busy = [
    'Noor: Sam, did you bring the stove?',
    'Lena: Has anyone seen the map?',
    'Noor: Lena, are you at the station?',
    'Lena: two minutes',
  ];
  const targetIn = (chat: string[]) => pickTarget(sceneOf({ kind: 'group', chat }))?.text;

  it('is a question to me before one to anyone, and that before chatter', () => {
    expect(targetIn(busy)).toBe('Sam, did you bring the stove?');
    expect(targetIn(busy.slice(1))).toBe('Has anyone seen the map?');
    expect(targetIn(busy.slice(2))).toBe('two minutes');
  });

  it('is not a question to anyone that someone else has answered', () => {
    expect(targetIn(['Noor: Who has the map?', 'Lena: I do'])).toBe('I do');
  });

  it('is not a question that I have written on after', () => {
    expect(targetIn([...busy.slice(0, 1), 'Me: yes', 'Noor: great'])).toBe('great');
  });

  it('is still a question to me after I have quoted another message', () => {
    const scene = sceneOf({ kind: 'group', chat: [...busy, 'Me: in the car'] });
    for (const message of scene.messages.slice(-1)) message.repliesTo = { seq: 2, mine: false };
    expect(waitingForMe(scene).map(message => message.seq)).toEqual([1]);
  });

  it('takes in questions to anyone in a group, but not in the crowd of a pulse', () => {
    const chat = ['Fox: Is there water?', 'Hare: Otter, can I have earplugs?'];
    expect(waitingForMe(sceneOf({ kind: 'group', chat: busy }))).toHaveLength(2);
    expect(waitingForMe(sceneOf({ kind: 'pulse', chat }))).toMatchObject([{ seq: 2 }]);
  });

  it('is a question to everyone, however many others have answered it', () => {
    const chat = ['Noor: Who is coming on Saturday?', ...Array<string>(9).fill('Lena: me')];
    expect(waitingForMe(sceneOf({ kind: 'group', chat }))).toMatchObject([{ seq: 1 }]);
  });

  it('is the last message of a direct chat, with or without a question mark', () => {
    expect(waitingForMe(sceneOf({ chat: ['Noor: Hi', 'Noor: Call me later.'] }))).toMatchObject([
      { text: 'Call me later.', reason: 'last' },
    ]);
  });

  it('is a request that ends in a full stop, though more messages follow', () => {
    const chat = ['Noor: Can you call me. It’s about Sunday', 'Noor: At the station now'];
    expect(waitingForMe(sceneOf({ chat })).at(-1)).toMatchObject({ seq: 1, reason: 'question' });
  });

  it.each([
    ['group', 'Lena, will it rain?', false],
    ['group', 'Will it rain, Lena?', false],
    ['group', 'I will, thanks', false],
    ['group', 'Will do', false],
    ['pulse', 'Will it rain later?', false],
    ['pulse', 'will, is that you', true],
    ['group', 'Will can you bring the tent', true],
    ['group', 'Lena, ask Will about the tent', true],
    ['group', 'trae la tienda, will', true],
    ['group', '@will the tent please', true],
  ] as const)('for Will in a %s takes in "%s": %s', (kind, text, listed) => {
    const scene = sceneOf({ kind, chat: [`Noor: ${text}`] });
    const waiting = waitingForMe({ ...scene, myName: 'Will Ames', memberNames: ['Lena Roth'] });
    expect(waiting.length > 0).toBe(listed);
  });
});
