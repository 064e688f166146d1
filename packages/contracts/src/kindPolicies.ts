import type { Conversation, ConversationKind } from './conversations';

interface KindPolicy {
  /** It is between two people, and is named after the other one. */
  hasPeer: boolean;
  /** People appear under personas, so that a `Person.id` there is not an account's. */
  usesPersonas: boolean;
  /** Switching Settings to an alias changes how I appear there. */
  followsVisibilitySetting: boolean;
  amongStrangers: boolean;
  /**
   * What a block between two participants does: refuses their messages, hides them from each other,
   * or ends the conversation. `hideNamed` ignores a block made on an alias, which would give the
   * alias away.
   */
  blockEffect: 'refuse' | 'hide' | 'hideNamed' | 'end';
  /**
   * People let themselves in. So it outlives its last participant, a removal is for good, and its
   * creator comes back as its admin.
   */
  openToJoin: boolean;
  canLeave: boolean;
  /** Participants are told when somebody joins or leaves. */
  announcesArrivals: boolean;
  /** A newcomer reads what was said before they came. */
  showsEarlierMessages: boolean;
  /** The list of participants tells who is admin. */
  showsRoles: boolean;
  adminRemovesMessages: boolean;
  /** Its admin and hosts can pin messages. */
  allowsPins: boolean;
  /** Not among strangers, where an edit would outrun reports and tips. */
  allowsEdits: boolean;
  /** An author can see who has read their message. */
  namesReaders: boolean;
  /** A persona that reads like an earlier one gets a number. */
  numbersNamesakes: boolean;
  /** `limits.flood` applies. */
  limitsFloods: boolean;
  /** Enough reports fold a message. */
  foldsOnReports: boolean;
  fadesWhenQuiet: boolean;
  allowsCalls: boolean;
  allowsPhotos: boolean;
}

/** How each kind of conversation behaves. Rules ask here instead of comparing kinds. */
export const kindPolicies: Readonly<Record<ConversationKind, KindPolicy>> = {
  direct: {
    hasPeer: true,
    usesPersonas: false,
    followsVisibilitySetting: false,
    amongStrangers: false,
    blockEffect: 'refuse',
    openToJoin: false,
    canLeave: false,
    announcesArrivals: false,
    showsEarlierMessages: true,
    showsRoles: false,
    adminRemovesMessages: false,
    allowsPins: false,
    allowsEdits: true,
    namesReaders: false,
    numbersNamesakes: false,
    limitsFloods: false,
    foldsOnReports: false,
    fadesWhenQuiet: false,
    allowsCalls: true,
    allowsPhotos: true,
  },
  group: {
    hasPeer: false,
    usesPersonas: false,
    followsVisibilitySetting: false,
    amongStrangers: false,
    blockEffect: 'hideNamed',
    openToJoin: false,
    canLeave: true,
    announcesArrivals: true,
    showsEarlierMessages: false,
    showsRoles: true,
    adminRemovesMessages: false,
    allowsPins: true,
    allowsEdits: true,
    namesReaders: true,
    numbersNamesakes: false,
    limitsFloods: false,
    foldsOnReports: false,
    fadesWhenQuiet: false,
    allowsCalls: false,
    allowsPhotos: true,
  },
  pulse: {
    hasPeer: false,
    usesPersonas: true,
    followsVisibilitySetting: true,
    amongStrangers: true,
    blockEffect: 'hide',
    openToJoin: true,
    canLeave: true,
    announcesArrivals: true,
    showsEarlierMessages: true,
    showsRoles: false,
    adminRemovesMessages: true,
    allowsPins: true,
    allowsEdits: false,
    namesReaders: false,
    numbersNamesakes: true,
    limitsFloods: true,
    foldsOnReports: true,
    fadesWhenQuiet: true,
    allowsCalls: false,
    allowsPhotos: true,
  },
  meet: {
    hasPeer: true,
    usesPersonas: true,
    followsVisibilitySetting: false,
    amongStrangers: true,
    blockEffect: 'end',
    openToJoin: false,
    canLeave: false,
    announcesArrivals: true,
    showsEarlierMessages: true,
    showsRoles: false,
    adminRemovesMessages: false,
    allowsPins: false,
    allowsEdits: false,
    namesReaders: false,
    numbersNamesakes: false,
    limitsFloods: false,
    foldsOnReports: false,
    fadesWhenQuiet: false,
    allowsCalls: false,
    allowsPhotos: false,
  },
  unknown: {
    hasPeer: false,
    usesPersonas: true,
    followsVisibilitySetting: false,
    amongStrangers: true,
    blockEffect: 'hide',
    openToJoin: false,
    canLeave: false,
    announcesArrivals: false,
    showsEarlierMessages: false,
    showsRoles: false,
    adminRemovesMessages: false,
    allowsPins: false,
    allowsEdits: false,
    namesReaders: false,
    numbersNamesakes: false,
    limitsFloods: false,
    foldsOnReports: false,
    fadesWhenQuiet: false,
    allowsCalls: false,
    allowsPhotos: false,
  },
};

/** Whether those who write there are strangers to me, so that their links and photos need care. */
export function isAmongStrangers({
  kind,
  request,
}: Pick<Conversation, 'kind' | 'request'>): boolean {
  return kindPolicies[kind].amongStrangers || request !== undefined;
}

export function allowsPhotos(conversation: {
  kind: ConversationKind;
  photosOff?: boolean | 0 | 1;
}): boolean {
  return kindPolicies[conversation.kind].allowsPhotos && !conversation.photosOff;
}
