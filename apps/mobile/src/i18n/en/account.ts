import { limits } from '@hereabouts/contracts';

export const account = {
  section: 'Account',
  dormant: {
    title: 'Is this your account?',
    body: '{{phone}} has an account that nobody has used for months. Numbers get new owners, so we ask one more question before opening its chats.',
    label: 'Someone you wrote to',
    hint: `Their phone number, or their whole name in Hereabouts. Pulses don't count. If you never wrote, name someone who wrote to you. You have ${limits.account.answersPerDay} tries a day, and ${limits.account.answersInAll} in all.`,
    missing: 'Enter a name or a phone number.',
    open: 'Open my account',
    newCode: 'Ask for a new code',
  },
  afresh: {
    question: 'Is this number new to you?',
    hint: "Start with an account of your own. You won't see the old one's chats.",
    action: 'Start afresh',
    title: 'Start afresh?',
    body: 'This number moves to a new, empty account. The old account can then be reached only from a phone that is still signed in to it, and is otherwise deleted in a year.',
  },
  devices: {
    title: 'Devices',
    current: 'This device',
    others: 'Other devices',
    none: "You aren't signed in anywhere else. Whoever gets your number's texts can sign in, so if that isn't only you, change your number.",
    unnamed: 'Unnamed device',
    signedIn: 'Signed in: {{day}}',
    used: 'Last used: {{used}}\nSigned in: {{day}}',
    footnote:
      "Sign out a device that you have lost or don't know. Whoever gets your number's texts can sign in again, so if that isn't only you, change your number too.",
    signOut: 'Sign out',
    signOutNamed: 'Sign out {{device}}',
    signOutTitle: 'Sign out {{device}}?',
    signOutBody:
      'It loses access at once. What Hereabouts keeps on it is erased the next time it goes online.',
    signOutAll: 'Sign out all other devices',
    signOutAllTitle: 'Sign out all other devices?',
    signOutAllBody:
      'They lose access at once. What Hereabouts keeps on each is erased the next time it goes online.',
  },
  signIn: {
    title: 'New sign-in to your account',
    body: '{{device}} signed in at {{time}}.',
    question: 'Was this you?',
    mine: 'It was me',
    notMine: 'Sign it out',
  },
  number: {
    title: 'Change number',
    intro:
      'Your chats, contacts and profile stay as they are, and nobody is told. We send one code to {{phone}}, then one to your new number.',
    introWithout:
      'Your chats, contacts and profile stay as they are. We send a code to your new number.',
    label: 'Your new number',
    same: 'That is your number already.',
    currentCode: 'Confirm your current number',
    code: 'Confirm your new number',
    takeOverTitle: 'This number has another account',
    takeOverBody:
      'Nobody has used it for months. Without its number, it can be reached only from a phone that is still signed in to it, and is otherwise deleted in a year.',
    takeOver: 'Take number',
    changed: 'Your number is now {{phone}}',
    neededTitle: 'Your account needs a new number',
    neededBody:
      '{{phone}} now belongs to another account. Without a number you could not sign in again, and your account will be deleted on {{date}}.',
    add: 'Add a number',
    signOutWarning:
      'Your account has no number, so you could not sign in to it again. Add a number first to keep it.',
  },
  export: {
    title: 'Export my data',
    contents: {
      title: 'What is in the file',
      body: 'Your profile, settings, contacts, blocked list and devices, the pulses you started, and the messages, photos, votes and reactions of yours that are still kept.',
    },
    others: {
      title: "Other people's messages are left out",
      body: 'So are their numbers, and whatever has faded or was deleted.',
    },
    care: {
      title: 'Keep it safe',
      body: "Your browser downloads it as a ZIP file. Anyone who gets the file can read it, and signing out doesn't erase it.",
    },
    action: 'Download my data',
  },
} as const;
