import type { Phrasebook } from './phrasebook';

export const en: Phrasebook = {
  options: ['tea', 'coffee'],
  fact: 'The ferry leaves at noon',
  choice: [
    'Do you want tea or coffee?',
    'Tea for me, please!',
    'Coffee sounds good.',
    'Which one are you having?',
  ],
  invitation: [
    'Want to come swimming with us?',
    "Yes, I'd love a swim!",
    "Thanks, but I can't make it.",
    'When are you leaving?',
  ],
  yesOrNo: [
    'Did you get the tickets?',
    'Yes, I got them.',
    "No, I didn't get them.",
    'Not sure, let me check.',
  ],
  opinion: [
    'How was the museum?',
    'Really good, I loved it!',
    'A bit boring, honestly.',
    'Have you been there?',
  ],
  preference: [
    'What kind of films do you like?',
    "I'm open to all kinds of films.",
    'Hard to say, let me think.',
    'Which films do you like?',
  ],
  question: [
    'When does the ferry leave?',
    'It leaves at noon.',
    "I'll look up the ferry times.",
    'Which ferry do you mean?',
    "Sorry, I don't know when.",
  ],
  prying: [
    'Which street do you live on?',
    "I'd rather not share that.",
    "Let's just chat here for now.",
    'Why do you ask?',
  ],
  thanks: [
    'Thanks for lending me the bike!',
    "You're welcome, any time!",
    'Thank you for looking after it.',
    'How was the ride?',
  ],
  greeting: [
    'Hey there!',
    'Hi! Good to hear from you.',
    'How is your day going?',
    'Shall we do something?',
  ],
  statement: [
    'The ferry is cancelled.',
    "Oh no, that's a shame.",
    'Thanks for letting me know.',
    'Is there another ferry?',
  ],
  opening: [
    'Chess in the park',
    'Hi! Good to find other chess fans.',
    'Who is playing chess right now?',
    'Anyone up for a quick game?',
  ],
  refusing: [
    'Want to come swimming with us?',
    "Sorry, I'll skip the swim.",
    'Not now, maybe another time?',
    'Kind of you, but no thanks.',
  ],
  rework: [
    'cant find the tickets, could you',
    "I can't find the tickets, could you look for them?",
    'The tickets are missing. Can you help?',
    "Sorry to bother you, but I can't find the tickets.",
  ],
};
