/** @jsxImportSource hono/jsx */
import { legalPaths } from '@hereabouts/contracts';
import type { FC } from 'hono/jsx';
import { Contact, DELETE_ACCOUNT_PATH, LegalPage, type Operator } from './LegalPage';

export const Terms: FC<{ operator: Operator }> = ({ operator }) => (
  <LegalPage title="Terms of use" operator={operator}>
    <p>
      You accept these terms when you finish your profile. The{' '}
      <a href={legalPaths.privacy}>privacy policy</a> says what we do with your data.
    </p>

    <h2>Who may use Hereabouts</h2>
    <p>
      You must be 18 or over, and sign up with a phone number that is your own. You answer for what
      is done with your account.
    </p>

    <h2>What is not allowed</h2>
    <p>
      We do not tolerate objectionable content or abusive behaviour. That holds for messages,
      photos, polls, calls, names, pulses and cards alike. You may not:
    </p>
    <ul>
      <li>threaten, bully, stalk or harass anyone, or encourage violence or self-harm;</li>
      <li>
        attack people for their origin, religion, disability, sex, gender or sexual orientation;
      </li>
      <li>
        post sexually explicit content, send unwanted sexual messages, or offer or ask for sex for
        payment;
      </li>
      <li>
        sexualise, groom, exploit or endanger a child in any way (see{' '}
        <a href={legalPaths.childSafety}>child safety</a>);
      </li>
      <li>try to unmask or locate anyone, or share other people’s details;</li>
      <li>
        flood a conversation, run a scam, ask strangers for money or pretend to be someone else;
      </li>
      <li>offer anything illegal, or post what you have no right to post;</li>
      <li>
        make reports that you know are false, get around a block or a suspension, or disrupt the
        service.
      </li>
    </ul>

    <h2>Reports and suspensions</h2>
    <p>
      You can report any message, pulse, card, wave or person in the app, and block anyone. A word
      filter refuses or hides some content, and a message in a pulse is hidden once several people
      have reported it. Moderators read reports. They can remove content, end a pulse, and suspend
      an account for a day, a week or for good.
    </p>
    <p>
      If you are suspended, the app says why and until when. To appeal, write to{' '}
      <Contact operator={operator} /> with the reference that it shows.
    </p>

    <h2>What you post</h2>
    <p>
      It stays yours. You allow us to store it, and to show it to the people that you share it with.
      Anyone in range of a pulse can read it. Pulses are deleted a day after they fade, so keep your
      own copy of what you need.
    </p>

    <h2>Meeting people, and emergencies</h2>
    <p>
      We check phone numbers, but not who anyone is or how old they are. Meet in a busy public
      place, and tell a friend. Hereabouts is not an emergency service, and a report does not reach
      the police: if someone is in danger, call your emergency number.
    </p>

    <h2>What we don’t promise</h2>
    <p>
      The service may be interrupted or changed, and messages or calls may not arrive. Tips from
      members, and the AI’s summaries and suggestions, can be wrong. Nothing here limits the rights
      that the law gives you.
    </p>

    <h2>Leaving, and changes</h2>
    <p>
      You can <a href={DELETE_ACCOUNT_PATH}>delete your account</a> at any time. When these terms
      change, the new ones appear on this page.
    </p>
  </LegalPage>
);
