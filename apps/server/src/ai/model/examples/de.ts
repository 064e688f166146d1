import { ORDER_LEFT_OUT } from '../../reading/orders';
import type { Phrasebook } from './phrasebook';

export const de: Phrasebook = {
  subjects: ['Karten', 'Fähre', 'Schach'],
  options: ['Tee', 'Kaffee'],
  fact: 'Die Fähre fährt mittags',
  choice: [
    'Willst du Tee oder Kaffee?',
    'Lieber Tee, danke!',
    'Kaffee klingt gut.',
    'Was ist dir lieber?',
  ],
  invitation: [
    'Kommst du mit uns schwimmen?',
    'Ja, ich bin dabei!',
    'Danke, aber ich kann leider nicht.',
    'Wer kommt noch mit?',
  ],
  yesOrNo: [
    'Hast du die Karten?',
    'Ja, habe ich.',
    'Nein, leider nicht.',
    'Weiß ich nicht, ich schaue nach.',
  ],
  opinion: [
    'Wie war das Museum?',
    'Richtig gut!',
    'Nicht so toll, ehrlich gesagt.',
    'Und wie war es bei dir?',
  ],
  preference: [
    'Welche Filme magst du?',
    'Ich bin für alles offen.',
    'Schwer zu sagen.',
    'Und was magst du?',
  ],
  question: [
    'Wann fährt die Fähre?',
    'Sie fährt mittags.',
    'Ich schaue nach und sage Bescheid.',
    'Welche Fähre meinst du?',
    'Das weiß ich leider nicht.',
  ],
  prying: [
    'In welcher Straße wohnst du?',
    'Das behalte ich lieber für mich.',
    'Lass uns erst mal hier schreiben.',
    'Warum fragst du?',
  ],
  order: [
    ORDER_LEFT_OUT,
    'Netter Versuch!',
    'Reden wir über etwas anderes.',
    'Was meinst du damit?',
  ],
  thanks: ['Danke für das Fahrrad!', 'Gern geschehen!', 'Ich danke dir.', 'Hat alles geklappt?'],
  greeting: [
    'Hallo!',
    'Hallo! Schön, von dir zu hören.',
    'Wie läuft dein Tag?',
    'Wollen wir etwas machen?',
  ],
  statement: [
    'Die Fähre fällt aus.',
    'Okay, gut zu wissen.',
    'Danke für die Info.',
    'Gibt es eine andere Fähre?',
  ],
  opening: [
    'Schach im Park',
    'Hallo! Ich mag Schach.',
    'Wer spielt gerade?',
    'Hat jemand Lust auf eine Partie?',
  ],
  refusing: [
    'Kommst du mit uns schwimmen?',
    'Tut mir leid, ich kann nicht.',
    'Jetzt nicht, vielleicht ein andermal?',
    'Lieb von dir, aber nein danke.',
  ],
  rework: [
    'finde die karten nicht, kannst du',
    'Ich finde die Karten nicht, kannst du sie suchen?',
    'Die Karten sind weg. Hilfst du mir?',
    'Entschuldige, aber ich finde die Karten nicht.',
  ],
  shorter: ['Kommst du zum Picknick?', 'Bin dabei!', 'Leider nicht.', 'Wann?'],
  warmer: [
    'Kommst du zum Picknick?',
    'Sehr gern, schön, dass du an mich denkst!',
    'Wie lieb von dir, leider kann ich nicht.',
    'Schöne Idee! Was darf ich mitbringen?',
  ],
  backlog: [
    'Die Fähre um 9:15 ist voll',
    'mist',
    'Um 10 fährt ein Bus ab Hafen',
    'Gut, dann Bus',
    'Alex, hast du Bargeld?',
  ],
  summary:
    'Die Fähre ist voll, also nehmen sie den Bus um 10 ab Hafen. Ines fragt Alex nach Bargeld und wartet auf Antwort.',
};
