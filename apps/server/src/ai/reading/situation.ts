import type { Situation } from '../provider';
import { optionsIn } from './choice';
import { CUES, type Cues } from './cues';
import { fold, sentencesOf, wordsOf } from './words';

/** Not the one inside a link. */
const QUESTION_MARK = /\?(?![\w=&])|[¿？؟]/;
const START_LENGTH = 30;
const GREETING_WORDS = 5;

export interface Reading {
  situation: Situation;
  /** Of a choice. */
  options: string[];
}

/** The sentences of a message that call for an answer. */
export function askingSentences(text: string, language: string): string[] {
  const cues = CUES.get(language);
  return sentencesOf(text).filter(
    sentence =>
      QUESTION_MARK.test(sentence) ||
      (!/[.!]$/.test(sentence) &&
        cues?.questionStart.atStart.test(fold(sentence.slice(0, START_LENGTH))))
  );
}

function kindOfQuestion(question: string, cues: Cues): Situation {
  if (cues.opinion.anywhere.test(question)) return 'opinion';
  const open = question.split(',').some(clause => cues.questionWord.atStart.test(clause));
  // "Where do you want to eat?" invites to nothing, but "How about lunch?" does.
  if (cues.invitation[open ? 'atStart' : 'anywhere'].test(question)) return 'invitation';
  if (!cues.questionWord.anywhere.test(question)) return 'yesOrNo';
  return cues.preference.anywhere.test(question) ? 'preference' : 'question';
}

function kindOfStatement(text: string, cues: Cues): Situation {
  if (cues.invitation.anywhere.test(text.replace(/\bi(\S*| \S+) (want|wanna|like)/g, ''))) {
    return 'invitation';
  }
  if (cues.thanks.anywhere.test(text)) return 'thanks';
  const greets = cues.greeting.atStart.test(text) && wordsOf(text).length <= GREETING_WORDS;
  return greets ? 'greeting' : 'statement';
}

interface Reader {
  language: string;
  myName: string;
  amongStrangers: boolean;
}

/** What a message wants from its reader. */
export function readSituation(text: string, reader: Reader): Reading {
  const cues = CUES.get(reader.language);
  const questions = askingSentences(text, reader.language);
  const question = questions.at(-1);
  if (!cues) return { situation: question ? 'question' : 'statement', options: [] };

  if (reader.amongStrangers && cues.prying.anywhere.test(fold(text))) {
    return { situation: 'prying', options: [] };
  }
  const options = questions
    .map(sentence => optionsIn(sentence, cues, reader.myName))
    .findLast(found => found.length > 0);
  if (options) return { situation: 'choice', options };

  const kinds = questions.map(sentence => kindOfQuestion(fold(sentence), cues));
  const situation = kinds.includes('invitation') ? 'invitation' : kinds.at(-1);
  return { situation: situation ?? kindOfStatement(fold(text), cues), options: [] };
}
