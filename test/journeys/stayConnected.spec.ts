import { directChat } from '../server/conversations';
import { expect, test } from './support';

test('Stay connected is offered once and switched in Settings, and an iPhone says what cannot arrive', async ({
  world,
}) => {
  const noor = await world.member('Noor Haddad');
  const phone = await world.phone('Sam Rivera', { storage: {}, banners: true });
  const { page } = phone;
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const offer = page.getByRole('group', { name: 'Get messages and calls in your pocket?' });

  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(offer).toBeHidden();
  await noor.socket.say(await directChat(phone.member, noor), 'Ring me when you get here');
  await button('Reply').click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Will do');
  await phone.checkpoint('stay-connected-offer');
  await page.getByRole('textbox', { name: 'Reply' }).press('Enter');
  await noor.socket.next('message.new', ({ message }) => message.text === 'Will do');
  await expect(offer).toBeVisible();
  await button('Stay connected').click();
  await phone.expectState('staysConnected').toBe(true);
  await button('Skip').click();
  await expect(offer).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(/Stay connected.*On/).click();
  await phone.checkpoint('stay-connected-settings');
  await button('Battery settings').click();
  await page.getByLabel('Unrestricted battery use').check();
  await button('Done').click();
  await expect(button('Battery settings')).toBeHidden();
  await page.getByRole('switch', { name: 'Stay connected' }).click();
  await phone.expectState('staysConnected').toBe(false);

  const iPhone = await world.phone(noor, { storage: {}, system: 'ios', colorScheme: 'light' });
  await iPhone.page.getByRole('tab', { name: 'Chats' }).click();
  const notice = iPhone.page.getByRole('group', { name: /only while the app is open/ });
  await expect(notice).toContainText("can't ring");
  await iPhone.checkpoint('stay-connected-iphone');
  await notice.getByRole('button', { name: 'Got it' }).click();
  await expect(notice).toBeHidden();
});
