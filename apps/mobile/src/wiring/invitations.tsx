import { invitationCardFor } from '../pulses/invitations/InvitationCard';
import { InvitationsProvider } from '../pulses/invitations/InvitationsProvider';
import { InviteMenuItem } from '../pulses/invitations/inviteButtons';
import type { AppFeature } from './AppFeature';

export const invitationsFeature: AppFeature = {
  Provider: InvitationsProvider,
  chat: { ComposerMenuItems: InviteMenuItem, linkCardFor: invitationCardFor },
};
