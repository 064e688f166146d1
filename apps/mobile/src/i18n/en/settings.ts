import { DAY_MS, limits } from '@hereabouts/contracts';

export const settings = {
  sections: { privacy: 'Privacy', app: 'App', about: 'About' },
  profile: {
    title: 'Edit profile',
    open: 'Edit profile, {{name}}',
    nameLabel: 'Your name',
    nameHint: 'Friends find you by this name.',
    nameMissing: 'Enter your name.',
    phoneLabel: 'Your number',
    phoneHint: "It's never shown. Only people who already have it can find you by it.",
  },
  photo: {
    add: 'Add photo',
    change: 'Change photo',
    remove: 'Remove photo',
    unreadable: "That photo couldn't be opened. Choose another.",
    tooLarge: 'That picture is too large. Choose one under {{megabytes}} MB.',
  },
  visibility: {
    title: 'Pulse visibility',
    label: 'In nearby chats (pulses), appear as',
    alias: {
      name: 'Alias',
      hint: 'Anonymous alias. Your name and photo stay hidden.',
      summary: '{{alias}} in pulses',
    },
    named: {
      name: 'Name',
      hint: 'Visible to pulse participants, who can open your profile.',
      summary: 'Your name shows in pulses',
    },
    shuffle: 'Shuffle alias',
    footnote:
      'You can choose again for each pulse as you join. An alias that you have written under stays in that pulse, whatever you choose here. Elsewhere a change applies at once, and nobody is told. It also closes your card in People. If you switch from your name to an alias, what you wrote before shows as from “Earlier participant”.',
  },
  location: {
    title: 'Location sharing',
    whileOn: 'Finds what is nearby. Nobody sees your position.',
    whileOff: 'Nothing nearby is shown. You stay in the pulses you joined.',
  },
  policy: {
    title: 'Who can message me',
    everyone: { name: 'Everyone', hint: 'Anyone who finds you by name or number.' },
    contacts: {
      name: 'Contacts only',
      hint: 'Only your contacts can start a chat, call you or add you to a group.',
    },
    footnote:
      'Chats you already have go on either way. With contacts only, your card is never listed in People, and only contacts who show their name can wave at you.',
  },
  blocked: {
    title: 'Blocked',
    empty: 'Nobody is blocked',
    emptyHint: "You can block anyone from their profile or a message. They won't be told.",
  },
  notifications: {
    title: 'Notifications',
    switch: 'Show notifications',
    hint: 'Messages, calls, waves and pulses about to fade',
    denied: "Your phone's settings don't allow notifications from Hereabouts.",
    footnote:
      "Notifications come from the app itself, while it's running. If your phone puts it to sleep, you'll see what you missed when you next open it.",
  },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  contact: {
    title: 'Contact us',
    write: 'Write an email',
    open: 'Open',
    copy: 'Copy',
    copied: 'Copied',
    cannotOpen: 'No app on this phone can open that. Copy it instead.',
    footnote:
      'This reaches the people who run this service. If someone is in danger, call the emergency services first.',
  },
  legal: {
    title: 'Legal',
    terms: { title: 'Terms of use', short: 'Terms' },
    privacy: { title: 'Privacy policy', short: 'Privacy' },
    childSafety: { title: 'Child safety standards', short: 'Child safety' },
  },
  rules: {
    title: 'Community rules',
    kind: {
      title: 'Be kind. No hate or harassment.',
      body: 'The people here are really around you. No threats, bullying or unwanted sexual messages.',
    },
    private: {
      title: 'Let people stay anonymous.',
      body: "Don't try to unmask or locate anyone, and don't share other people's details.",
    },
    honest: {
      title: 'No spam, scams or illegal offers.',
      body: "Don't flood a pulse, ask strangers for money or pretend to be someone else.",
    },
    safe: {
      title: 'Meet in public, and take no as no.',
      body: 'Meeting people is for adults. Pick a busy place and tell a friend where you are going.',
    },
    enforcement:
      'You can report any message, pulse, card or person. Accounts that break these rules may be suspended.',
  },
  privacy: {
    title: 'Your privacy',
    messages: {
      title: 'Messages are not end-to-end encrypted',
      body: 'They are stored on our server, where the people who run it could read them. Anyone in range of a pulse can read and search it, even without joining. Pulses and meet chats are deleted a day after they fade, there and on your phone.',
    },
    number: {
      title: 'Your number is never shown',
      body: 'It signs you in, and lets people who already have it find you. Any member can find your name and photo by searching for your name.',
    },
    account: {
      title: 'You can see where you are signed in',
      body: `We keep each device's model and when it was last used, and tell your other devices of a new sign-in. After ${limits.account.dormantMs / DAY_MS} days without use, an account with messages in a chat or group needs more than a code, in case its number has a new owner.`,
    },
    folds: {
      title: 'Nobody in a pulse learns who reported',
      body: 'Three reports from people who were already there hide a message, until a host removes or restores it. A word filter on our server also hides slurs and explicit terms in pulses and meet chats.',
    },
    requests: {
      title: "A stranger can't tell that you have read",
      body: "When someone who isn't in your contacts writes to you or adds you to a group, your reading stays private until you accept or start a reply.",
    },
    location: {
      title: 'Nobody sees where you are',
      body: 'Your position is used only while the app is open, and is not kept. A spot that you watch is kept only on your phone. While you are open to meet, we keep only a square at least 500\u00A0m wide. A pulse does keep the spot where it was started, and a determined person could work that spot out, so start pulses in public places.',
    },
    alias: {
      title: "An alias doesn't lead to your profile",
      body: `What you write can still give you away. Your alias is the same in every pulse, unless you join one under a fresh alias. A host who removes you can remove all that you wrote there, under any name. Blocking hides a person's pulse messages, which can hint at who is behind an alias, so everyone is limited to ${limits.blocks.unblocksPerDay} unblocks a day.`,
    },
    contacts: {
      title: 'Your address book is not stored',
      body: 'Finding friends sends the numbers in a scrambled form (hashes), and never the names. They could be unscrambled, so those that match nobody are never stored or logged.',
    },
    ai: {
      title: 'AI reads only when someone asks',
      body: 'It gets the messages that the person asking can see, which may include yours. Your AI switches apply only to you.',
    },
    reports: {
      title: 'Reports keep a copy',
      body: `Whatever is reported is kept for ${limits.report.evidenceMs / DAY_MS} days, even if it fades or is deleted in the meantime.`,
    },
    leaving: {
      title: 'You can leave at any time',
      body: 'You can export your data from Settings. Signing out erases everything on this phone. Deleting your account removes your profile, number, contacts and pulses. If an account was suspended, a keyed hash of its number stays.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Drafts and unsent messages on this phone will be erased. Your chats will be back when you sign in again.',
  },
  deletion: {
    title: 'Delete account',
    profile: {
      title: 'Your profile is removed',
      body: 'So are your number, your contacts and every photo of yours, and you are signed out everywhere.',
    },
    pulses: {
      title: 'Pulses you started are deleted',
      body: 'At once and for everyone, with all their messages.',
    },
    messages: {
      title: 'Your other messages stay',
      body: 'The people you wrote to will see them as from “Deleted user”.',
    },
    afterwards: 'You can sign up again later with the same number, as someone new.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmBody: "The account for {{phone}} will be gone. This can't be undone.",
    confirm: 'Delete',
  },
} as const;
