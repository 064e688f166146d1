import { meetChatEndpoints, type MeetChat } from '@hereabouts/contracts';
import { Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../core/feedback/errorText';
import { useChatChange } from './meetChat';
import { Offer } from './Offer';

interface KeepInTouchProps {
  chat: MeetChat;
  onAnswered?: () => void;
}

export function KeepInTouch({ chat, onAnswered }: KeepInTouchProps): ReactElement {
  const { conversationId: id, agreed } = chat;
  const { t } = useTranslation('meet');
  const { mutateAsync, isPending, error } = useChatChange(
    api => api.call(meetChatEndpoints.keep, { params: { id }, body: { agreed: !agreed } }),
    { meta: { inlineError: true } }
  );
  // `mutate` would not call back if the chat's closing, which removes this, overtook the answer.
  const answer = (): void => void mutateAsync().then(onAnswered, () => undefined);
  const stage = agreed ? 'agreed' : 'offer';
  return (
    <Offer
      title={t(`keep.${stage}.title`)}
      body={error ? errorText(error) : t(`keep.${stage}.body`)}
    >
      <Button
        size="small"
        variant={agreed ? 'secondary' : 'primary'}
        label={t(`keep.${stage}.action`)}
        loading={isPending}
        onPress={answer}
      />
    </Offer>
  );
}
