export const background = {
  title: 'Stay connected',
  hint: 'Get messages and calls while the app is closed',
  footnote:
    "It uses some battery and shows a silent notification. When it's off, you see what you missed the next time you open Hereabouts.",
  needsNotifications: 'This starts once notifications are on.',
  offer: {
    title: 'Get messages and calls in your pocket?',
    body: 'They stop arriving soon after you leave the app. Staying connected uses some battery and shows a silent notification.',
    decline: 'No thanks',
  },
  battery: {
    title: 'Your phone may still stop it to save battery',
    body: "In the battery settings, find Hereabouts under All apps and choose Unrestricted or Don't optimise.",
    open: 'Battery settings',
    skip: 'Skip',
  },
  impossible: {
    row: 'While the app is closed',
    title: 'Messages and calls arrive only while the app is open',
    body: "On an iPhone, Hereabouts can't ring or tell you of a message or wave once you leave it or lock the phone. You see what you missed when you come back. Reminders still arrive, and a call that you're in goes on.",
    seen: 'Got it',
  },
  buttons: { reply: 'Reply', placeholder: 'Message', markRead: 'Mark read' },
  replyUnsent: {
    title: "Your reply hasn't been sent",
    body: "It's kept. Open Hereabouts to send it.",
  },
} as const;
