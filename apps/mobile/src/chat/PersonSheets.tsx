import { kindPolicies, type Person, type ReportTarget } from '@hereabouts/contracts';
import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useProvided } from '../core/services/useProvided';
import { BlockDialog } from '../people/BlockDialog';
import { personName } from '../people/person';
import { ReportSheet } from '../people/ReportSheet';
import { useChat } from './ChatContext';
import type { ConversationProps } from './extension';
import { MenuSheet } from './MenuItem';
import { ParticipantMenu } from './ParticipantMenu';
import { RemoveParticipantDialog } from './RemoveParticipantDialog';

interface PersonSheetActions {
  show: (person: Person) => void;
  block: (person: Person) => void;
  remove: (person: Person) => void;
  report: (target: ReportTarget, accused: Person) => void;
}

const PersonSheetsContext = createContext<PersonSheetActions | null>(null);

export function usePersonSheets(): PersonSheetActions {
  return useProvided(PersonSheetsContext);
}

/** Holds a participant's sheet, and the dialogs that outlive the menu they were chosen from. */
export function PersonSheets({
  conversation,
  children,
}: PropsWithChildren<ConversationProps>): ReactElement {
  const chat = useChat();
  const [shown, show] = useState<Person | null>(null);
  const [blocking, block] = useState<Person | null>(null);
  const [removing, remove] = useState<Person | null>(null);
  const [reporting, setReporting] = useState<{ target: ReportTarget; accused: Person }>();
  const actions = useMemo<PersonSheetActions>(
    () => ({ show, block, remove, report: (target, accused) => setReporting({ target, accused }) }),
    []
  );
  const byPersona = kindPolicies[conversation.kind].usesPersonas;
  const blockEndsChat = kindPolicies[conversation.kind].blockEffect === 'end';
  const refresh = (): void => void chat.refreshAll();

  function reportPerson(person: Person): void {
    const { id } = person;
    actions.report(
      byPersona ? { kind: 'persona', personaId: id } : { kind: 'user', userId: id },
      person
    );
  }

  return (
    <PersonSheetsContext value={actions}>
      {children}
      <MenuSheet
        visible={shown !== null}
        title={shown ? personName(shown) : ''}
        onClose={() => show(null)}
      >
        {shown && (
          <ParticipantMenu
            conversation={conversation}
            person={shown}
            onBlock={() => block(shown)}
            onReport={() => reportPerson(shown)}
            onRemove={() => remove(shown)}
          />
        )}
      </MenuSheet>
      <BlockDialog
        target={blocking && (byPersona ? { personaId: blocking.id } : { userId: blocking.id })}
        name={blocking ? personName(blocking) : ''}
        endsChat={blockEndsChat}
        onClose={() => block(null)}
        onBlocked={refresh}
      />
      <ReportSheet
        target={reporting?.target ?? null}
        accused={reporting?.accused}
        blockEndsChat={blockEndsChat}
        onClose={() => setReporting(undefined)}
        onBlocked={refresh}
      />
      <RemoveParticipantDialog
        conversation={conversation}
        person={removing}
        onClose={() => remove(null)}
      />
    </PersonSheetsContext>
  );
}
