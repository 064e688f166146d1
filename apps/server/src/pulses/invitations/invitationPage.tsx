/** @jsxImportSource hono/jsx */
import { idSchema, invitationLink } from '@hereabouts/contracts';
import type { FC } from 'hono/jsx';
import { ConversationRow, isGone, isOpen } from '../../conversations';
import { Page } from '../../pages/Page';
import { pagesAt } from '../../pages/pagesAt';
import type { Platform } from '../../service/platform';

/** What an invitation shows in a browser. Anyone may have the link, so it tells only the title. */
export function serveInvitationPage({ http, db, clock }: Platform): void {
  pagesAt(http, '/p').on('GET', ['/:id', '/:id/'], async context => {
    const id = idSchema.safeParse(context.req.param('id')).data;
    const pulse = id ? await db.manager.findOneBy(ConversationRow, { id, kind: 'pulse' }) : null;
    const now = clock.now();
    // A title must not live on in a search engine after its pulse is deleted.
    context.header('x-robots-tag', 'noindex');
    if (!pulse?.title || isGone(pulse, now)) return context.html(<Gone />, 404);
    return context.html(<Invited id={pulse.id} title={pulse.title} open={isOpen(pulse, now)} />);
  });
}

const Invited: FC<{ id: string; title: string; open: boolean }> = ({ id, title, open }) => (
  <Page title={title}>
    <section class="card">
      <p class="tag">{open ? 'You are invited to' : 'This pulse is over'}</p>
      <h1 dir="auto">{title}</h1>
      <p class="muted">
        A pulse is a conversation among the people around one place. It fades when the moment
        passes.
      </p>
      {open && (
        <>
          <a class="button" href={invitationLink({ pulseId: id })}>
            Open in Hereabouts
          </a>
          <p class="muted">
            You can join from nearby. New here? Install Hereabouts, then open this link again.
          </p>
        </>
      )}
    </section>
  </Page>
);

const Gone: FC = () => (
  <Page title="This pulse is gone">
    <section class="card">
      <h1>This pulse is gone</h1>
      <p class="muted">
        Pulses are deleted a day after they fade. If the invitation is new, check that the link is
        whole.
      </p>
    </section>
  </Page>
);
