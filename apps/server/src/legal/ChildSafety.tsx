/** @jsxImportSource hono/jsx */
import { limits } from '@hereabouts/contracts';
import type { FC } from 'hono/jsx';
import { Contact, days, LegalPage, type Operator } from './LegalPage';

export const ChildSafety: FC<{ operator: Operator }> = ({ operator }) => (
  <LegalPage title="Child safety standards" operator={operator}>
    <p>
      <b>If a child is in danger now, call your emergency number first.</b>
    </p>

    <h2>What is forbidden</h2>
    <p>
      Hereabouts is for people who are 18 or over. Child sexual abuse and exploitation (CSAE) is
      forbidden everywhere in it, private chats and calls included. That covers:
    </p>
    <ul>
      <li>
        sharing, asking for or linking to child sexual abuse material (CSAM), whether real or made
        up;
      </li>
      <li>grooming a child, or trying to meet one for a sexual purpose;</li>
      <li>sexual messages to or about a child;</li>
      <li>blackmailing a child with intimate images;</li>
      <li>trafficking a child, or promoting any of these.</li>
    </ul>

    <h2>How to report it</h2>
    <p>
      In the app, choose Report on the message, pulse, card, wave or person, then “A child is at
      risk”. If a member just seems too young, choose “May be under 18”. The person is not told who
      reported them. Without the app, write to <Contact operator={operator} />. Never copy or
      forward the material, even to us.
    </p>

    <h2>What we do</h2>
    <ul>
      <li>
        These reports go to the top of the moderators’ queue, with those of danger, and moderators
        are alerted by text.
      </li>
      <li>
        A report keeps a copy of the evidence for {days(limits.report.evidenceMs)}, even if the
        sender deletes it.
      </li>
      <li>
        When we learn of such content or behaviour, we remove it and suspend the account for good.
      </li>
      <li>
        We report confirmed CSAM to the National Center for Missing and Exploited Children or to the
        authority for our region, and follow the child safety laws that apply to us.
      </li>
    </ul>

    <h2>Point of contact</h2>
    <p>
      Authorities and app stores can reach the person responsible for child safety at{' '}
      <Contact operator={operator} />.
    </p>
  </LegalPage>
);
