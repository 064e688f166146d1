export const requests = {
  notInContacts: 'Not in your contacts',
  title: 'Do you know {{name}}?',
  inChat:
    "Until you accept or reply, links and photos stay closed, and they can't tell that you've read this.",
  inGroup:
    "They added you to this group. Until you accept or reply, links and photos stay closed, and nobody can tell that you've read this.",
  accept: 'Accept',
  invitation: {
    title: 'Go back to {{title}}?',
    body: 'You left this group, and {{name}} has invited you back. You stay out unless you accept.',
    decline: 'Decline',
    sent: '{{names}} left this group earlier, and will be back only by accepting your invitation.',
  },
} as const;
