import { cleanLine, limits, type NewPoll, type Poll } from '@hereabouts/contracts';
import type { TextFieldRef } from '@hereabouts/design';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormFields } from '../../core/queries/useCreateOnce';
import { useServices } from '../../core/services/services';
import { useRequiredLine } from '../../core/ui/useRequiredLine';
import {
  closingTime,
  fitsDeadline,
  optionField,
  optionProblems,
  type Deadline,
  type OptionField,
  type OptionProblem,
} from './formValues';

export const QUESTION_KEY = 'question';

interface Choices extends Pick<NewPoll, 'multi' | 'anonymous'> {
  options: OptionField[];
  deadline: Deadline;
}

export interface PollForm extends Choices {
  question: ReturnType<typeof useRequiredLine>;
  change: (changes: Partial<Choices>) => void;
  /** One entry per option. None is `missing` before the first try to post. */
  problems: (OptionProblem | undefined)[];
  /** Whether words were typed that going back would lose. */
  unsaved: boolean;
  /** The `ref` for the field with this key. */
  register: (key: string) => (input: TextFieldRef | null) => void;
  focus: (key: string | undefined) => void;
  /** The poll to post; or null, with the first wrong field focused. */
  validate: () => FormFields<NewPoll> | null;
  /** Whether a poll that was posted from this form is the one that it now describes. */
  describes: (poll: Poll) => boolean;
}

export function usePollForm(preset: Partial<NewPoll> = {}): PollForm {
  const { t } = useTranslation('polls');
  const { clock } = useServices();
  const { question: asked = '', options: offered = ['', ''], runoffOf } = preset;
  const question = useRequiredLine(
    asked,
    limits.poll.questionLength,
    t('composer.questionMissing')
  );
  const [choices, setChoices] = useState<Choices>(() => ({
    options: offered.map(text => optionField(text)),
    multi: false,
    anonymous: preset.anonymous ?? false,
    deadline: { kind: 'none' },
  }));
  const [submitted, setSubmitted] = useState(false);
  const [openedAt] = useState(() => clock.now());
  const inputs = useRef(new Map<string | undefined, TextFieldRef | null>());

  const texts = choices.options.map(({ text }) => cleanLine(text));
  const problems = optionProblems(texts);
  const focus = (key: string | undefined): void => inputs.current.get(key)?.focus();

  function validate(): FormFields<NewPoll> | null {
    setSubmitted(true);
    const wrongOption = choices.options.find((_, index) => problems[index]);
    const wrongKey = question.validate() ? wrongOption?.key : QUESTION_KEY;
    if (wrongKey) {
      focus(wrongKey);
      return null;
    }
    const closesAt = closingTime(choices.deadline, clock.now());
    return {
      question: question.cleaned,
      options: texts.filter(Boolean),
      multi: choices.multi,
      anonymous: choices.anonymous,
      closesAt: closesAt ? new Date(closesAt).toISOString() : undefined,
      runoffOf,
    };
  }

  return {
    ...choices,
    question,
    change: changes => setChoices(held => ({ ...held, ...changes })),
    problems: problems.map(problem => (problem === 'missing' && !submitted ? undefined : problem)),
    unsaved: question.cleaned !== asked || texts.join('') !== offered.join(''),
    register: key => input => void inputs.current.set(key, input),
    focus,
    validate,
    describes: poll =>
      poll.question === question.cleaned &&
      poll.options.join('\n') === texts.filter(Boolean).join('\n') &&
      poll.multi === choices.multi &&
      poll.anonymous === choices.anonymous &&
      fitsDeadline(poll.closesAt, choices.deadline, { from: openedAt, to: clock.now() }),
  };
}
