/** @jsxImportSource hono/jsx */
import { limits } from '@hereabouts/contracts';
import type { FC } from 'hono/jsx';
import { Contact, days, DELETE_ACCOUNT_PATH, LegalPage, type Operator } from './LegalPage';

/** Keep it in step with docs/privacy.md, and with the stores' forms in docs/phone-builds.md. */
const COLLECTED: { what: string; use: string; kept: string }[] = [
  {
    what: 'Your phone number',
    use: 'It signs you in, and lets people who already have it find you. Members and moderators are never shown it.',
    kept: 'until you delete your account. To limit abuse, keyed hashes of a number and an IP address that ask for a code are kept for a day.',
  },
  {
    what: 'Your name, profile photo and settings',
    use: 'Any member can find your name and photo by searching for your name. In pulses you can use an alias instead. The photo is optional, and we remove its metadata.',
    kept: 'until you change them or delete your account.',
  },
  {
    what: 'Messages, polls, votes and reactions',
    use: 'We store them to deliver them and to let you search them. They are not end-to-end encrypted, so the people who run the server could read them. Anyone in range of a pulse can read and search it, even without joining.',
    kept: 'in pulses and meet chats, until a day after they fade or end. In other chats, until the last participant leaves. What a message said before you edited it stays with the message, and moderators see it only in a report. The text of a message that you delete is erased at once, with its earlier versions.',
  },
  {
    what: 'Photos that you send',
    use: 'Only those who can see the message can fetch its photo. We remove its metadata, such as where it was taken. Like messages, photos are not end-to-end encrypted. No language model is shown them.',
    kept: 'until the message, its conversation or your account is deleted. One that is uploaded but never sent is deleted after 25 hours.',
  },
  {
    what: 'Your location',
    use: 'With your permission, the app sends your position to find, join or start a pulse, or to meet people. Others see only rounded distances, though a determined person could work out where a pulse was started. A spot that you watch is stored only on your phone.',
    kept: 'not at all, with two exceptions. A pulse keeps the spot where it was started. An open meet card keeps a square at least 500 m wide.',
  },
  {
    what: 'Your contacts',
    use: 'If you choose to find friends, the app sends hashes of the numbers in your address book, and never the names.',
    kept: 'only as a list of the members who matched, until you delete your account. Other numbers are never stored.',
  },
  {
    what: 'Meet cards, waves and plans',
    use: 'Only if you switch on meeting people. People nearby see your card, with its interests, languages and optional age band.',
    kept: 'a card or wave for a few hours at most, and whom you passed on for 7 days. A plan until it is cancelled, or 12 hours after its time.',
  },
  {
    what: 'Calls',
    use: 'Sound and video travel encrypted between the two phones, directly or through our relay, and we never record them. A direct connection shows each phone the other’s IP address.',
    kept: 'who called whom, when and for how long, as an entry in your chat.',
  },
  {
    what: 'Your devices',
    use: 'Each device’s model and when it was last used let you see where you are signed in, and let us protect a long unused account from its number’s next owner.',
    kept: 'while the device is signed in. If it is signed out from elsewhere, the reason is kept for 90 days.',
  },
  {
    what: 'Reports and moderation',
    use: 'A report copies what the reporter saw, with a few messages around it. Moderators see that copy, the account’s age and earlier actions on it, and nothing else of your chats. Three reports hide a pulse message; its author and the hosts never learn who reported.',
    kept: `reports for ${days(limits.report.evidenceMs)}, even if the content or account is deleted. The log of actions, with the reported name, the conversation’s title and the moderator’s note, for ${days(limits.moderation.logMs)}. A keyed hash of a suspended number, until the suspension ends.`,
  },
];

export const Privacy: FC<{ operator: Operator; hasAi: boolean }> = ({ operator, hasAi }) => (
  <LegalPage title="Privacy policy" operator={operator}>
    <p>
      We use your data only to run Hereabouts and to keep it safe. There are no adverts, no
      analytics and no tracking, and we sell nothing about you.
    </p>

    <h2>What we collect, why, and for how long</h2>
    {COLLECTED.map(({ what, use, kept }) => (
      <section class="card">
        <h3>{what}</h3>
        <p>{use}</p>
        <p class="muted">
          <b>Kept:</b> {kept}
        </p>
      </section>
    ))}
    <p>
      The server’s logs hold no number, position or message text. Deleted data stays in our backups
      until those are replaced.
    </p>

    {hasAi && (
      <>
        <h2>AI helpers</h2>
        <p>
          When a member asks for a summary, suggested replies or poll options, a language model that
          we run reads the messages that they can see, which may include yours. We store neither
          what it read nor what it answered, and it is not trained on them. Your AI switches in
          Settings apply to your own requests.
        </p>
      </>
    )}

    <h2>Who else receives it</h2>
    <p>
      Telephone carriers receive your number, to deliver your codes. Those who host our servers or
      send texts for us do so on our behalf, and must protect your data as this policy does. We give
      data to authorities when the law requires it, or to protect someone from serious harm.
    </p>

    <h2>Your choices</h2>
    <ul>
      <li>
        In Settings you can switch off location sharing and AI, choose who may message you, and
        export your data.
      </li>
      <li>
        In your phone’s settings you can take back any permission, such as location, contacts,
        camera or microphone.
      </li>
      <li>
        You can delete your account in Settings, or <a href={DELETE_ACCOUNT_PATH}>on this site</a>.
        Your profile, number, contacts, photos and pulses go at once. Your messages in other
        conversations stay, under “Deleted user”, as do votes, reactions, blocks and settings,
        without your name or number.
      </li>
      <li>
        For any other request about your data, write to <Contact operator={operator} />. You can
        also complain to your data protection authority.
      </li>
    </ul>

    <h2>Children</h2>
    <p>
      Hereabouts is for people who are 18 or over. If you think that a child has an account, report
      it in the app or write to us.
    </p>
  </LegalPage>
);
