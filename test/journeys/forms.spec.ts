import { groupEndpoints, pulseEndpoints } from '@hereabouts/contracts';
import { vote } from '../../dev/client/vote';
import { chatsOf } from '../server/conversations';
import { closePoll, pollsIn } from '../server/polls';
import { answer, dismiss, press } from './steps/controls';
import { expectText, openNearby, press as pressExactly } from './steps/pulses';
import { expect, test } from './support';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorffmanns';

test('a form that is changed and sent again after a lost answer creates one thing, and says so', async ({
  world,
}) => {
  const names = ['Zed', 'Émile Roy', 'ben', LONG_NAME, 'Dev', 'Cleo', 'Finn'];
  const others = await Promise.all(names.map(name => world.member(name)));
  const ana = await world.phone('Noor');
  const { page, member } = ana;
  const fill = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);
  const choose = (name: string) => page.getByRole('radio', { name }).click();

  await test.step('a pulse, from a rough position', async () => {
    await ana.setLocationSignal('approximate');
    await openNearby(ana);
    await pressExactly(ana, 'Start pulse');
    await fill('Title', 'Taco truck queue');
    await choose('100 m');
    await pressExactly(ana, 'Start pulse');
    await expectText(ana, 'Your position may be 2 km off');
    await ana.checkpoint('pulse-rough-position');
    expect((await member.call(pulseEndpoints.mine)).items).toEqual([]);

    await ana.loseAnswer(/^POST \/pulses$/);
    await answer(page, 'Start anyway');
    await expectText(ana, "Can't connect");
    await choose('5 km');
    await pressExactly(ana, 'Start pulse');
    await dismiss(page, 'An earlier try had already started this pulse (100 m, 3 h).');
    expect((await member.call(pulseEndpoints.mine)).items).toMatchObject([{ radiusM: 100 }]);
    await pressExactly(ana, 'Back');
  });

  const group = await test.step('a group', async () => {
    await page.getByRole('tab', { name: 'Chats' }).click();
    await press(page, 'New chat');
    await press(page, 'New group');
    for (const name of names.slice(0, 2)) {
      await fill('Search by name or number', name);
      await page.getByRole('checkbox', { name }).click();
    }
    await press(page, 'Next');
    await fill('Group name', 'Diner');
    await ana.loseAnswer(/^POST \/conversations$/);
    await press(page, 'Create group');
    await expectText(ana, "Can't connect");
    await fill('Group name', 'Dinner');
    await answer(page, 'Create group');
    await dismiss(page, /already created this group as \W+Diner/);
    const groups = (await chatsOf(member)).filter(({ kind }) => kind === 'group');
    expect(groups).toHaveLength(1);
    return groups[0].id;
  });

  await test.step('a poll, whose turnout stays once it has closed', async () => {
    await press(page, 'Add to conversation');
    await pressExactly(ana, 'Poll');
    await fill('Question', 'Where do we meet?');
    await fill('Option 1', 'At the main entrance of the station');
    await fill('Option 2', 'At the main entrance of the park');
    await choose('Choose a time');
    await expect(page.getByText('Closing time:')).toBeInViewport({ ratio: 1 });
    await ana.loseAnswer(/^POST .*\/polls$/);
    await press(page, 'Post poll');
    await expectText(ana, "Can't connect");
    await choose('15 min');
    await press(page, 'Post poll');
    await dismiss(page, 'An earlier try had already posted this poll.');
    const polls = await pollsIn(member, group);
    expect(polls).toHaveLength(1);

    await vote(others[0], polls[0].id, [1]);
    await closePoll(member, polls[0].id);
    const userIds = others.map(({ id }) => id);
    await member.call(groupEndpoints.add, { params: { id: group }, body: { userIds } });
    await expectText(ana, /You added/);
    await expectText(ana, '1 of 3 voted');
    await press(page, 'Details');
    await expect(page.getByRole('radiogroup', { name: 'Who voted' })).toContainText(
      /station.*park/
    );
    await pressExactly(ana, 'Back');
  });

  await test.step("the group's name and members", async () => {
    await press(page, 'Info');
    await press(page, 'Rename group');
    await fill('Group name', 'Second thoughts');
    await answer(page, 'Close');
    await press(page, 'Rename group');
    await expect(page.getByRole('textbox', { name: 'Group name' })).toHaveValue('Diner');
    await answer(page, 'Close');
    await page.getByRole('textbox', { name: 'Search members' }).pressSequentially('e');
    await ana.checkpoint('group-member-search');
    await page.keyboard.type('mi');
    await expect(page.getByRole('button', { name: 'Zed' })).toBeHidden();
    await press(page, 'Émile Roy');
  });

  await test.step('a report that is double-clicked', async () => {
    let sent = 0;
    page.on('request', request => {
      if (request.method() === 'POST' && request.url().endsWith('/reports')) sent++;
    });
    await press(page, 'Report');
    await choose('Spam or a scam');
    await page.getByRole('button', { name: 'Send report' }).evaluate(button => {
      button.click();
      button.click();
    });
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(sent).toBe(1);
  });
});
