import type { Tip } from '@hereabouts/contracts';
import {
  createContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { SlotProps } from '../../chat/extension';
import { useTips } from '../tips/queries';
import { BoardSheet } from './BoardSheet';

interface Board {
  /** The live ones, best first. */
  tips: readonly Tip[];
  open: () => void;
}

/** Null outside a pulse. */
export const BoardContext = createContext<Board | null>(null);

export function BoardProvider(props: PropsWithChildren<SlotProps>): ReactNode {
  return props.conversation.kind === 'pulse' ? <PulseBoard {...props} /> : props.children;
}

function PulseBoard({ children, ...slot }: PropsWithChildren<SlotProps>): ReactElement {
  const [visible, setVisible] = useState(false);
  const tips = useTips(slot.conversation.id).data;
  const board = useMemo(() => ({ tips: tips ?? [], open: () => setVisible(true) }), [tips]);
  return (
    <BoardContext value={board}>
      {children}
      <BoardSheet {...slot} visible={visible} onClose={() => setVisible(false)} />
    </BoardContext>
  );
}
