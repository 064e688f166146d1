import { cleanText, limits, textLength, type DraftRequest } from '@hereabouts/contracts';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { useChat } from '../../chat/ChatContext';
import { hasManyVoices } from '../../chat/conversationFacts';
import type { SlotProps } from '../../chat/extension';
import { useChatEvent } from '../../chat/hooks';
import { showToast } from '../../core/feedback/toast';
import { useProvided } from '../../core/services/useProvided';
import { t } from '../../i18n';
import type { SuggestionsAsked } from './queries';

type Adjustment = Pick<DraftRequest, 'targetSeq' | 'steer' | 'variation'>;

interface SuggestionsControls {
  /** What the panel shows, while it is open. */
  asked: SuggestionsAsked | null;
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
  const { view } = useChat();
  const { id: conversationId, epoch, lastMessage } = conversation;
  const lastSeq = lastMessage?.seq ?? 0;

  const answeredMyself = asked !== null && lastSeq > asked.lastSeq && lastMessage?.mine;
  if (isOpen && answeredMyself) setOpen(false);
  useEffect(() => composer.sent.subscribe(() => setOpen(false)), [composer]);
  useChatEvent('retracted', forget);
  useChatEvent('edited', forget);

  function forget(changed: { conversationId: string }): void {
    if (changed.conversationId !== conversationId) return;
    if (isOpen) showToast(t('ai:suggestions.retracted'), 'info');
    setOpen(false);
    setAsked(null);
  }

  /** A suggestion that I haven't touched is not my text. */
  function myText(): string {
    const [text, suggestion] = [composer.getText(), composer.getSuggestion()];
    return text === suggestion?.text ? suggestion.replaced.text : text;
  }

  /** Nor is a quote that came with a suggestion my choice. */
  function myQuote(): number | undefined {
    const [quote, suggestion] = [composer.getReplyTo(), composer.getSuggestion()];
    const cameWithIt = composer.getText() === suggestion?.text && quote === suggestion.replyToSeq;
    return cameWithIt ? asked?.body.targetSeq : quote;
  }

  /** None if my text is too long to reword. Replies to something else would not be what I meant. */
  function request({ targetSeq, steer, variation }: Adjustment): SuggestionsAsked | null {
    const text = cleanText(myText()) || undefined;
    if (text && textLength(text) > limits.ai.draftLength) {
      showToast(t('ai:suggestions.tooLong', { limit: limits.ai.draftLength }), 'info');
      return null;
    }
    // A fetched message can be on screen before the list of chats has heard of it.
    const shownSeq = view.getState().histories[conversationId]?.messages.at(-1)?.seq ?? 0;
    const body = { conversationId, targetSeq, text, steer, variation };
    return { body, lastSeq: Math.max(lastSeq, shownSeq), epoch };
  }

  /** An answer to an earlier message would otherwise be read as one to the newest. */
  function needsQuote(targetSeq: number): boolean {
    const chosen = targetSeq === asked?.body.targetSeq;
    if (composer.getReplyTo() !== undefined) return true;
    return targetSeq < lastSeq && (chosen || hasManyVoices(conversation.kind));
  }

  const controls: SuggestionsControls = {
    asked: isOpen ? asked : null,
    open(targetSeq = myQuote()) {
      const next = request({ targetSeq });
      if (!next) return;
      if (!asked || !sameSubject(asked, next)) setAsked(next);
      setOpen(true);
      Keyboard.dismiss();
    },
    ask: adjustment => setAsked(request(adjustment)),
    close: () => setOpen(false),
    pick(text, targetSeq) {
      const quotes = targetSeq !== undefined && needsQuote(targetSeq);
      composer.suggest({ text, replyToSeq: quotes ? targetSeq : composer.getReplyTo() });
      setOpen(false);
      composer.focus();
    },
  };
  return <SuggestionsContext value={controls}>{children}</SuggestionsContext>;
}
