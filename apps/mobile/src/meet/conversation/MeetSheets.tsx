import type { PropsWithChildren, ReactNode } from 'react';
import type { ConversationProps } from '../../chat/extension';
import { PlanSheet } from '../plan/PlanSheet';
import { AboutSheet } from './AboutSheet';

/** A direct chat needs the plan's sheet too, since a plan can move there. */
export function MeetSheets(props: PropsWithChildren<ConversationProps>): ReactNode {
  const { conversation, children } = props;
  if (conversation.kind === 'direct') return <PlanSheet {...props} />;
  if (conversation.kind !== 'meet') return children;
  return (
    <AboutSheet conversation={conversation}>
      <PlanSheet {...props} />
    </AboutSheet>
  );
}
