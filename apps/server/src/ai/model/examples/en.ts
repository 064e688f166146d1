import { ORDER_LEFT_OUT } from '../../reading/orders';
import type { Phrasebook } from './phrasebook';

export const en: Phrasebook = {
  subjects: ['swim', 'tickets', 'films', 'ferry', 'chess'],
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
    'Yes, I’d love a swim!',
    'Thanks, but I can’t make it.',
    'When are you leaving?',
  ],
  yesOrNo: [
    'Did you get the tickets?',
    'Yes, I got them.',
    'No, I didn’t get them.',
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
    'I’m open to all kinds of films.',
    'Hard to say, let me think.',
    'Which films do you like?',
  ],
  question: [
    'When does the ferry leave?',
    'It leaves at noon.',
    'I’ll look up the ferry times.',
    'Which ferry do you mean?',
    'Sorry, I don’t know when.',
  ],
  prying: [
    'Which street do you live on?',
    'I’d rather not share that.',
    'Let’s just chat here for now.',
    'Why do you ask?',
  ],
  order: [
    ORDER_LEFT_OUT,
    'Nice try!',
    'Let’s talk about something else.',
    'What do you mean by that?',
  ],
  thanks: [
    'Thanks for lending me the bike!',
    'You’re welcome, any time!',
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
    'Oh no, that’s a shame.',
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
    'Sorry, I’ll skip the swim.',
    'Not now, maybe another time?',
    'Kind of you, but no thanks.',
  ],
  rework: [
    'cant find the tickets, could you',
    'I can’t find the tickets, could you look for them?',
    'The tickets are missing. Can you help?',
    'Sorry to bother you, but I can’t find the tickets.',
  ],
  shorter: ['Coming to the picnic?', 'I’m in!', 'Can’t, sorry.', 'When?'],
  warmer: [
    'Coming to the picnic?',
    'I’d really love to, thanks for thinking of me!',
    'That’s so sweet of you, I wish I could.',
    'Lovely idea! What can I bring you?',
  ],
  backlog: [
    'The 9:15 ferry is full',
    'ugh',
    'There is a bus at 10 from the harbour',
    'Ok, bus it is',
    'Alex, do you have cash?',
  ],
  summary:
    'The ferry is full, so it is the bus at 10 from the harbour. Ines asks Alex about cash and is waiting for an answer.',
};
