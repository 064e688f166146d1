export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const GROUP_MAX_OTHERS = 50;

/** Every size, count and duration that the product promises. Lengths are in code points. */
export const limits = {
  transport: {
    jsonBytes: 64 * 1024,
    frameBytes: 64 * 1024,
    heartbeatMs: 20 * SECOND_MS,
    /** The time between heartbeats, and between other regular work, of an app in the background. */
    restingMs: 4 * MINUTE_MS,
    /** How long the app waits for the answer to a heartbeat. */
    heartbeatGraceMs: 8 * SECOND_MS,
  },
  code: {
    digits: 6,
    validMs: 10 * MINUTE_MS,
    resendMs: MINUTE_MS,
    wrongTries: 5,
    lockMs: 10 * MINUTE_MS,
    perNumberPerDay: 10,
  },
  account: {
    deviceNameLength: 60,
    /** After this long without use, its number may have a new owner. */
    dormantMs: 90 * DAY_MS,
    answersPerDay: 5,
    answersInAll: 20,
    /** How long it is kept once its number has been taken. */
    withoutNumberMs: 365 * DAY_MS,
    exportLinkMs: 5 * MINUTE_MS,
    exportsPerDay: 10,
  },
  profile: { nameLength: 40, avatarBytes: 20 * 1024 * 1024, avatarPixels: 512 },
  search: { queryLength: 60, results: 30 },
  messageSearch: { queryLength: 200, page: 30, pulsesAsked: 500, answersShown: 12, pulsesShown: 3 },
  contacts: { hashesPerRequest: 5000, lookupsPerDay: 20_000 },
  blocks: { total: 1000, unblocksPerDay: 10 },
  group: { titleLength: 60, minOthers: 2, maxOthers: GROUP_MAX_OTHERS, invitationMs: 30 * DAY_MS },
  conversation: {
    historyPage: 50,
    /** The messages that come with joining: enough to fill a screen, and quick on a weak signal. */
    joiningPage: 20,
    changesPage: 200,
    participantsPage: 50,
    pins: 3,
    /** With more people than a full group, typing is a count and read state is not shared. */
    crowd: GROUP_MAX_OTHERS + 1,
    /** Unread messages are counted among this many of the newest. */
    unreadCount: 1000,
    /** Unread replies and mentions are counted up to this many, however far back they are. */
    mentionCount: 100,
    /** The people offered for an "@". */
    mentionable: 20,
    /** A larger pulse alerts only for replies, mentions and pins, until the member chooses. */
    alertsForAllUpTo: 20,
    typingEveryMs: 3 * SECOND_MS,
    typingShownMs: 6 * SECOND_MS,
    readReportMs: SECOND_MS,
    /** Nobody else sees how far one has read in a crowd, so it can wait. */
    crowdReadReportMs: 10 * SECOND_MS,
    listRefreshMs: MINUTE_MS,
  },
  message: {
    length: 4000,
    quoteLength: 120,
    mentions: 5,
    queuedMs: DAY_MS,
    editableMs: DAY_MS,
    edits: 10,
  },
  photo: {
    bytes: 20 * 1024 * 1024,
    /** In pixels. It fills a phone's screen, and still gets through on one bar of signal. */
    longestSide: 1600,
    perDay: 200,
    pickedAtOnce: 10,
    /** An upload outlasts the message that waits in an outbox. */
    unsentMs: DAY_MS + HOUR_MS,
  },
  /** For one account in one pulse. */
  flood: {
    burst: 20,
    gapMs: 2 * SECOND_MS,
    copies: 2,
    copiesWithinMs: 5 * MINUTE_MS,
    /** A shorter text can be repeated freely. */
    copyMinLength: 12,
  },
  /** A device that skims a busy conversation hears of it once in `digestMs`. */
  skimming: { digestMs: 15 * SECOND_MS, conversations: 200 },
  fold: { reports: 3, listed: 50 },
  pulse: {
    minTitleLength: 3,
    titleLength: 60,
    descriptionLength: 280,
    radiiM: [100, 500, 1000, 5000],
    lifetimesH: [1, 3, 6, 12],
    activePerOwner: 3,
    coHosts: 3,
    positionDecimals: 4,
    distanceStepM: 50,
    nearbyPage: 50,
    refreshMoveM: 50,
    refreshMs: MINUTE_MS,
    /** With fewer pulses in range, the list has no filters. */
    filtersFrom: 6,
    peekMessages: 5,
  },
  activity: {
    bars: 8,
    barMs: 15 * MINUTE_MS,
    busyMessages: 10,
    busyPeople: 3,
    busyMs: 15 * MINUTE_MS,
  },
  watch: { lastsMs: 7 * DAY_MS, notifyGapMs: HOUR_MS },
  tip: {
    listed: 10,
    livePerMaker: 2,
    lastsMs: HOUR_MS,
    dimsMs: 15 * MINUTE_MS,
    renewMs: 30 * MINUTE_MS,
    /** A crowd hears of one tip's changes no more often than this. */
    updateGapMs: 2 * SECOND_MS,
  },
  fading: {
    extensionMs: 30 * MINUTE_MS,
    quietMs: 2 * HOUR_MS,
    maxAgeMs: DAY_MS,
    readOnlyMs: DAY_MS,
    goingQuietMs: 30 * MINUTE_MS,
    lastMinutesMs: 5 * MINUTE_MS,
    warningMs: 10 * MINUTE_MS,
  },
  meet: {
    openMinutes: [30, 60, 120],
    interests: 3,
    languages: 5,
    lineLength: 80,
    placeLength: 80,
    cards: 30,
    cellM: 500,
    cellChangesPerHour: 12,
    pendingWaves: 5,
    wavesPerDay: 20,
    waveMs: HOUR_MS,
    passMs: 7 * DAY_MS,
    chatMs: DAY_MS,
    planAheadMs: 2 * DAY_MS,
    planNearMs: HOUR_MS,
    planKeptMs: 12 * HOUR_MS,
    reminderMs: 30 * MINUTE_MS,
    checkInMs: 2 * HOUR_MS,
    /** Once each has written this many, keeping in touch is offered openly. */
    messagesToKeep: 5,
    newHereMs: 30 * DAY_MS,
    /** How long a card or wave can be reported and blocked after it has changed or gone. */
    reportableMs: HOUR_MS,
  },
  poll: {
    questionLength: 200,
    optionLength: 100,
    minOptions: 2,
    maxOptions: 10,
    maxDeadlineMs: 30 * DAY_MS,
    page: 50,
    /** A process tells of one poll's changes no more often than this. */
    updateGapMs: 250,
  },
  call: { ringMs: 45 * SECOND_MS, setupMs: 30 * SECOND_MS, absenceMs: MINUTE_MS },
  ai: {
    requestsPerHour: 30,
    drafts: 3,
    draftLength: 280,
    catchUpFromUnread: 3,
    catchUpConversations: 10,
    catchUpMessages: 200,
    catchUpQuestions: 20,
    summaryLength: 600,
    /** The longest that an operator may let the model take. */
    waitMs: 5 * MINUTE_MS,
  },
  report: { noteLength: 500, evidenceMs: 30 * DAY_MS, perDay: 30 },
  moderation: {
    sessionMs: 12 * HOUR_MS,
    /** Between two texts to one moderator. */
    alertGapMs: 15 * MINUTE_MS,
    logMs: 365 * DAY_MS,
  },
} as const;
