import { AxeBuilder } from '@axe-core/playwright';
import { MINUTE_MS } from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { joinPulse } from '../server/pulses';
import { chooseFromMenu, messageRow } from './steps/chat';
import { press } from './steps/controls';
import { pulseButton, startInTown } from './steps/pulses';
import { expect, test, TOWN_CENTRE } from './support';

const THREAT = 'I can see you <b>right now</b>';

/** Of any severity, in both schemes. */
async function expectNoViolations(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
}

test('a report goes from the app, through the page, to both phones', async ({ world }) => {
  const [ada, rex] = await Promise.all([world.phone('Ada'), world.phone('Rex')]);
  const maya = await world.member('Maya Okafor');
  await world.moderate('grant', maya.me.phone);
  const { id } = await startInTown(maya, { title: 'Main stage' });
  for (const { member } of [ada, rex]) await joinPulse(member, id, TOWN_CENTRE);
  await maya.socket.say(id, 'Side gate is open until ten');
  await rex.member.socket.say(id, THREAT);

  await test.step('a report of danger offers the emergency call', async () => {
    await pulseButton(ada, 'Main stage').click();
    await chooseFromMenu(ada.page, THREAT, 'Report');
    await ada.page.getByRole('radio', { name: 'Violence, or someone in danger' }).click();
    await expect(ada.page.getByRole('button', { name: 'Emergency call' })).toBeVisible();
    await ada.checkpoint('report-danger');
    await ada.page.getByRole('textbox', { name: /Anything to add/ }).fill('He is following me');
    // A block would hide the message before any moderator did.
    await ada.page.getByRole('checkbox', { name: 'Also block' }).click();
    await press(ada.page, 'Send report');
    await expect(ada.page.getByText('Report sent')).toBeVisible();
  });

  const page = await world.serverPage('/moderation');
  await test.step('a moderator signs in, reads it and suspends', async () => {
    await page.getByLabel('Phone number').fill(maya.me.phone);
    await press(page, 'Text me a code');
    await page.getByLabel('Code').waitFor();
    await page.getByLabel('Code').fill(await world.codeFor(maya.me.phone));
    await expectNoViolations(page);
    await press(page, 'Sign in');
    await page.getByRole('link', { name: 'He is following me' }).click();
    await expect(page.getByRole('article')).toContainText(/Side gate.*<b>right now<\/b>/);
    await page.getByLabel('A note for the log').fill('A threat');
    await page.getByLabel('More actions').click();
    await expectNoViolations(page);
    await expect(messageRow(ada.page, THREAT)).toBeVisible();
    await press(page, 'Remove and suspend for a day');
    await expect(page.getByText('No open reports')).toBeVisible();
  });

  await test.step('the reporter sees the message go, and hears of it', async () => {
    await expect(messageRow(ada.page, THREAT)).toBeHidden();
    await press(ada.page, 'Back');
    await expect(ada.page.getByText('Moderators acted on the message')).toBeVisible();
    await ada.checkpoint('report-handled');
    await press(ada.page, 'Dismiss this notice');
    await expect(ada.page.getByText('Your report was handled')).toBeHidden();
  });

  async function signInAgain() {
    const { phone } = rex.member.me;
    await press(rex.page, 'Close');
    await rex.page.getByRole('textbox', { name: 'Your phone number' }).fill(phone);
    await press(rex.page, 'Send code');
    await rex.page.getByText('Enter your code').waitFor();
    await rex.page.getByLabel('6-digit code').fill(await world.codeFor(phone));
  }

  await test.step('the suspended member sees why, until when and whom to write to', async () => {
    const why = rex.page.getByText(/a danger to someone. You can sign in again at .* tomorrow/);
    await expect(why).toBeVisible();
    await expect(rex.page.getByText('help@hereabouts.example')).toBeVisible();
    await rex.checkpoint('suspended');
    const opened = rex.page.context().waitForEvent('page');
    await rex.page.getByRole('link', { name: 'Terms' }).click();
    const terms = await opened;
    await terms.getByRole('link', { name: 'Privacy policy', exact: true }).click();
    await expect(terms.getByText('What we collect')).toBeVisible();
    await expectNoViolations(terms);
    await terms.close();
    await signInAgain();
    await expect(why).toBeVisible();
  });

  await test.step('their appeal is found by its reference, and the suspension lifted', async () => {
    const [reference] = /\w{8}(?=\.$)/.exec(await rex.page.getByText('reference').innerText());
    await page.getByRole('link', { name: 'Suspended' }).click();
    await page.getByRole('searchbox').fill(reference);
    await press(page, 'Find');
    await expectNoViolations(page);
    await press(page, 'Lift suspension');
    await page.getByRole('link', { name: 'Log' }).click();
    await expect(page.getByRole('main')).toContainText(/Lifted.*for a day.*A threat.*Maya Okafor/);
    await expectNoViolations(page);
    await world.advance(MINUTE_MS);
    await signInAgain();
    await expect(pulseButton(rex, 'Main stage')).toBeVisible();
  });
});
