import { cleanText, limits, textLength, type DraftRequest } from '@hereabouts/contracts';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { hasManyVoices } from '../../chat/conversationFacts';
import type { SlotProps } from '../../chat/extension';
import { useProvided } from '../../core/services/useProvided';
import type { SuggestionsAsked } from '../queries';

type Adjustment = Pick<DraftRequest, 'targetSeq' | 'steer' | 'variation'>;

/** A suggestion that went into the composer, and my own text that it took the place of. */
interface Swap {
  suggestion: string;
  replaced: string;
  /** What the composer quoted with the suggestion, and before it. */
  quote?: number;
  replacedQuote?: number;
}

interface SuggestionsControls {
  /** What the panel shows, while it is open. */
  asked: SuggestionsAsked | null;
  swap: Swap | null;
  /** Without a target, the suggestions answer the message that I am quoting, if any. */
  open: (targetSeq?: number) => void;
  /** Asks again, for the conversation and my text as they are now. */
  ask: (adjustment: Adjustment) => void;
  close: () => void;
  pick: (suggestion: string, targetSeq?: number) => void;
}

const SuggestionsContext = createContext<SuggestionsControls | null>(null);

export function useSuggestionsControls(): SuggestionsControls {
  return useProvided(SuggestionsContext);
}

/** Whether two requests differ in nothing but their steering and variation. */
function sameSubject(a: SuggestionsAsked, b: SuggestionsAsked): boolean {
  const sameMoment = a.lastSeq === b.lastSeq && a.epoch === b.epoch;
  return sameMoment && a.body.targetSeq === b.body.targetSeq && a.body.text === b.body.text;
}

export function SuggestionsProvider({
  conversation,
  composer,
  children,
}: PropsWithChildren<SlotProps>): ReactElement {
  const [asked, setAsked] = useState<SuggestionsAsked | null>(null);
  const [isOpen, setOpen] = useState(false);
  const [swap, setSwap] = useState<Swap | null>(null);
  const { id: conversationId, epoch, lastMessage } = conversation;
  const lastSeq = lastMessage?.seq ?? 0;

  const answeredMyself = asked !== null && lastSeq > asked.lastSeq && lastMessage?.mine;
  if (isOpen && answeredMyself) setOpen(false);
  useEffect(() => composer.sent.subscribe(() => setOpen(false)), [composer]);

  /** A suggestion that I haven't touched is not my text. */
  function myText(): string {
    const text = composer.getText();
    return text === swap?.suggestion ? swap.replaced : text;
  }

  /** Nor is a quote that came with a suggestion my choice. */
  function myQuote(): number | undefined {
    const quote = composer.getReplyTo();
    const cameWithSuggestion = composer.getText() === swap?.suggestion && quote === swap.quote;
    return cameWithSuggestion ? asked?.body.targetSeq : quote;
  }

  function request({ targetSeq, steer, variation }: Adjustment): SuggestionsAsked {
    const typed = cleanText(myText());
    const text = typed && textLength(typed) <= limits.ai.draftLength ? typed : undefined;
    return { body: { conversationId, targetSeq, text, steer, variation }, lastSeq, epoch };
  }

  /** An answer to an earlier message would otherwise be read as one to the newest. */
  function needsQuote(targetSeq: number): boolean {
    const chosen = targetSeq === asked?.body.targetSeq;
    if (composer.getReplyTo() !== undefined) return true;
    return targetSeq < lastSeq && (chosen || hasManyVoices(conversation.kind));
  }

  const controls: SuggestionsControls = {
    asked: isOpen ? asked : null,
    swap,
    open(targetSeq = myQuote()) {
      const next = request({ targetSeq });
      if (!asked || !sameSubject(asked, next)) setAsked(next);
      setOpen(true);
      Keyboard.dismiss();
    },
    ask: adjustment => setAsked(request(adjustment)),
    close: () => setOpen(false),
    pick(suggestion, targetSeq) {
      const untouched = composer.getText() === swap?.suggestion;
      const replacedQuote = untouched ? swap.replacedQuote : composer.getReplyTo();
      if (targetSeq !== undefined && needsQuote(targetSeq)) composer.replyTo(targetSeq);
      setSwap({ suggestion, replaced: myText(), quote: composer.getReplyTo(), replacedQuote });
      setOpen(false);
      composer.setText(suggestion);
      composer.focus();
    },
  };
  return <SuggestionsContext value={controls}>{children}</SuggestionsContext>;
}
