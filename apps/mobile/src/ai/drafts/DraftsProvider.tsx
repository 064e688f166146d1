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
import { useProvided } from '../../core/useProvided';
import type { DraftsAsked } from '../queries';

type Adjustment = Pick<DraftRequest, 'targetSeq' | 'steer' | 'variation'>;

/** A draft that went into the composer, and my own text that it took the place of. */
interface Swap {
  draft: string;
  replaced: string;
  /** What the composer quoted with the draft, and before it. */
  quote?: number;
  replacedQuote?: number;
}

interface DraftsControls {
  /** What the panel shows, while it is open. */
  asked: DraftsAsked | null;
  swap: Swap | null;
  /** Without a target, the drafts answer the message that I am quoting, if any. */
  open: (targetSeq?: number) => void;
  /** Asks again, for the conversation and my text as they are now. */
  ask: (adjustment: Adjustment) => void;
  close: () => void;
  pick: (draft: string, targetSeq?: number) => void;
}

const DraftsContext = createContext<DraftsControls | null>(null);

export function useDraftsControls(): DraftsControls {
  return useProvided(DraftsContext);
}

/** Whether two requests differ in nothing but their steering and variation. */
function sameSubject(a: DraftsAsked, b: DraftsAsked): boolean {
  const sameMoment = a.lastSeq === b.lastSeq && a.epoch === b.epoch;
  return sameMoment && a.body.targetSeq === b.body.targetSeq && a.body.text === b.body.text;
}

export function DraftsProvider({
  conversation,
  composer,
  children,
}: PropsWithChildren<SlotProps>): ReactElement {
  const [asked, setAsked] = useState<DraftsAsked | null>(null);
  const [isOpen, setOpen] = useState(false);
  const [swap, setSwap] = useState<Swap | null>(null);
  const { id: conversationId, epoch, lastMessage } = conversation;
  const lastSeq = lastMessage?.seq ?? 0;

  const answeredMyself = asked !== null && lastSeq > asked.lastSeq && lastMessage?.mine;
  if (isOpen && answeredMyself) setOpen(false);
  useEffect(() => composer.sent.subscribe(() => setOpen(false)), [composer]);

  /** A draft that I haven't touched is not my text. */
  function myText(): string {
    const text = composer.getText();
    return text === swap?.draft ? swap.replaced : text;
  }

  /** Nor is a quote that came with a draft my choice. */
  function myQuote(): number | undefined {
    const quote = composer.getReplyTo();
    const cameWithDraft = composer.getText() === swap?.draft && quote === swap.quote;
    return cameWithDraft ? asked?.body.targetSeq : quote;
  }

  function request({ targetSeq, steer, variation }: Adjustment): DraftsAsked {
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

  const controls: DraftsControls = {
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
    pick(draft, targetSeq) {
      const untouched = composer.getText() === swap?.draft;
      const replacedQuote = untouched ? swap.replacedQuote : composer.getReplyTo();
      if (targetSeq !== undefined && needsQuote(targetSeq)) composer.replyTo(targetSeq);
      setSwap({ draft, replaced: myText(), quote: composer.getReplyTo(), replacedQuote });
      setOpen(false);
      composer.setText(draft);
      composer.focus();
    },
  };
  return <DraftsContext value={controls}>{children}</DraftsContext>;
}
