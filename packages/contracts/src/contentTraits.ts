import type { Message } from './messages';

interface ContentTraits {
  /** Refused once the conversation has faded, and across a block. */
  needsPermission: boolean;
  /** Counts as activity, and so puts off fading. */
  addsTime: boolean;
  /** Unless whoever posts it says otherwise. Those that don't count are stored as `silent`. */
  countsAsUnread: boolean;
  canBeQuoted: boolean;
  canBeTip: boolean;
  canBeEdited: boolean;
  /** It can be reacted to and deleted. */
  canBeChanged: boolean;
  /** Somebody wrote it, so it can be reported. */
  isEvidence: boolean;
}

/** How each type of message is treated. Rules ask here instead of comparing types. */
export const contentTraits: Readonly<Record<Message['type'], ContentTraits>> = {
  text: {
    needsPermission: true,
    addsTime: true,
    countsAsUnread: true,
    canBeQuoted: true,
    canBeTip: true,
    canBeEdited: true,
    canBeChanged: true,
    isEvidence: true,
  },
  poll: {
    needsPermission: true,
    addsTime: true,
    countsAsUnread: true,
    canBeQuoted: true,
    canBeTip: false,
    canBeEdited: false,
    canBeChanged: true,
    isEvidence: true,
  },
  call: {
    needsPermission: false,
    addsTime: false,
    countsAsUnread: true,
    canBeQuoted: false,
    canBeTip: false,
    canBeEdited: false,
    canBeChanged: false,
    isEvidence: false,
  },
  system: {
    needsPermission: false,
    addsTime: false,
    countsAsUnread: false,
    canBeQuoted: false,
    canBeTip: false,
    canBeEdited: false,
    canBeChanged: false,
    isEvidence: false,
  },
  unknown: {
    needsPermission: true,
    addsTime: false,
    countsAsUnread: true,
    canBeQuoted: false,
    canBeTip: false,
    canBeEdited: false,
    canBeChanged: false,
    isEvidence: false,
  },
};

/** For a query, which cannot ask the table row by row. */
export function contentTypesThat(trait: keyof ContentTraits): string[] {
  return Object.entries(contentTraits).flatMap(([type, traits]) => (traits[trait] ? type : []));
}
