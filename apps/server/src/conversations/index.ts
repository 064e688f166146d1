// All that other folders may use of the conversation engine.

export type { Conversations, Post } from './conversations';
export * from './entities';
export { installConversations } from './installConversations';
export type { ContextNote, ContextSource } from './context';

// Who is in a conversation, and whether it is still open.
export { correspondentsOf } from './correspondents';
export { directChatOf, openDirect } from './direct';
export { isGone, isOpen, lifeOf, lifetimeOf } from './life';
export { numberPersona } from './namesakes';
export { knownPersona } from './personas';
export { chosenAppearance, lastingAliases, unusedAlias } from './pulseAppearance';
export { broughtBy } from './requests';
export type { Roster } from './roster';
export type { Rosters } from './rosters';
export {
  allMemberships,
  findMemberships,
  lockConversations,
  requireMembership,
  type Membership,
} from './rows';

// Writing.
export { announce } from './announce';
export { announcePersona } from './announcePersona';
export { isInCharge, moderatesMessages } from './authority';
export { Batches } from './batches';
export { fanOut, toViewersOf, type Broadcast } from './send/fanOut';
export { writeRefusal } from './send/newMessage';

// Reading, as one viewer may.
export { recentActivityOf } from './activityLog';
export { detailsOf } from './content';
export { readUnreadMentions } from './mentions/unreadMentions';
export { earlierTextsOf } from './editing/earlierTexts';
export { exportConversations } from './exportConversations';
export { readPins } from './pins/readPins';
export { loadFacts } from './view/facts';
export { readMessages, viewMessages } from './view/history';
export { messageView, type MessageFacts } from './view/messageView';
export { loadPeople } from './view/people';
export * from './view/visibility';
