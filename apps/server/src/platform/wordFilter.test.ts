import { expect, test } from 'vitest';
import { WordFilter } from './wordFilter';

const filter = new WordFilter(['Hurensohn', ' buy  pills ', '傻逼', '']);

test('catches slurs and explicit terms, also in disguise and when seen a second time', () => {
  // prettier-ignore
  const texts = [
    'you FAGGOT', 'f4gg0ts', 'n1gger', 'sandnigger', 'free p0rn!', 'pórnnnn', 'po\u200Brn', 'ｐｏｒｎ',
    'blowjob4u', 'wh0res', '@slut', 'my_pussy', 'tranny', 'pen!s', 'HURENSOHN', 'Buy-pills here', '你是傻逼吗',
  ];
  expect([...texts, ...texts].filter(text => !filter.catches(text))).toEqual([]);
});

test('passes swearing, places, surnames, other languages and calls for help', () => {
  // prettier-ignore
  const texts = [
    'This fucking queue is shit', 'Bloody bastard, my arse', 'Scunthorpe', 'Penistone', 'Middlesex',
    'Cockermouth', 'Pornic', 'Río Negro', 'Niger', 'Nigeria', 'Åbo', 'Jizzakh', 'Canal Street',
    'Dick Van Dyke', 'John Lee Hooker', 'Alan Cumming', 'Hancock', 'Cockburn', 'Slutsky', 'Fagan',
    'Fagg', 'Siriporn', 'Pornthip', 'Kike', 'György', 'Analía', 'Airlangga', 'Semen', 'Wankel',
    'Je suis en retard', 'Fagott', 'ngga tahu', 'the annals', 'a snigger', 'magna cum laude',
    'Someone tried to rape her', 'I buy pillsbury dough', '',
  ];
  expect(texts.filter(text => filter.catches(text))).toEqual([]);
});
