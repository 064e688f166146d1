import { closeOverlays } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useChat } from '../../chat/ChatContext';
import { joined, ownContent } from '../../chat/engine/drafts';
import { useProvided } from '../../core/services/useProvided';
import { PreviewSheet, type Previewed } from './PreviewSheet';

interface PulseTarget extends Previewed {
  /** The message to open at. */
  seq?: number;
  /** Goes into the composer, after whatever I had typed there. */
  text?: string;
}

type OpenPulse = (target: PulseTarget) => void;

const OpenPulseContext = createContext<OpenPulse | null>(null);

/** Opens a pulse's conversation, by way of its preview if I have not joined it. */
export function useOpenPulse(): OpenPulse {
  return useProvided(OpenPulseContext);
}

export function PreviewProvider({ children }: { children: ReactNode }): ReactElement {
  const chat = useChat();
  const navigation = useNavigation();
  const [previewed, setPreviewed] = useState<PulseTarget | null>(null);

  const enter = useCallback(
    ({ id, seq, text }: PulseTarget) => {
      const draft = ownContent(chat.drafts.get(id));
      if (text && !draft.text.endsWith(text)) chat.drafts.set(id, joined(draft, { text }));
      setPreviewed(null);
      navigation.navigate('Conversation', { conversationId: id, seq });
    },
    [chat, navigation]
  );
  const open = useCallback(
    (target: PulseTarget) => {
      closeOverlays();
      Keyboard.dismiss();
      if (chat.view.getState().conversations[target.id]) enter(target);
      else setPreviewed(target);
    },
    [chat, enter]
  );

  return (
    <OpenPulseContext value={open}>
      {children}
      <PreviewSheet
        previewed={previewed}
        onJoined={() => previewed && enter(previewed)}
        onClose={() => setPreviewed(null)}
      />
    </OpenPulseContext>
  );
}
