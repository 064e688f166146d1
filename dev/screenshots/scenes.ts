import type { Shoot } from './shoot';

const BACK = /^Back$/;

async function pulses(shoot: Shoot): Promise<void> {
  await shoot.press('Pulse Around Me', 'tab');
  await shoot.snap('within range');
  await shoot.press('Taco truck queue');
  await shoot.press(/^Join$/);
  await shoot.snap('Mild or hot salsa');
  await shoot.press('Fades in');
  await shoot.snap('Two quiet hours');
  await shoot.closeSheet();
  await shoot.press(BACK);
  await shoot.press('Chats', 'tab');
  await shoot.press('Yoga by the lake');
  await shoot.snap('This pulse has faded');
  await shoot.press(BACK);
}

async function crowd(shoot: Shoot): Promise<void> {
  await shoot.page.emulateMedia({ colorScheme: 'light' });
  await shoot.press('Pulse Around Me', 'tab');
  await shoot.snap('within range');
  await shoot.press('Ask this place');
  await shoot.app.getByRole('textbox', { name: 'Ask this place' }).fill('where is water');
  await shoot.snap('Said around here');
  await shoot.press(/^Cancel$/);
  await shoot.page.emulateMedia({ colorScheme: 'dark' });
  await shoot.press('Main stage, left side');
  await shoot.press('Jump to latest');
  await shoot.snap('Yes, until ten');
  await shoot.press(/^Good to know/);
  await shoot.snap('Still true');
  await shoot.closeSheet();
  await shoot.press(BACK);
}

async function chats(shoot: Shoot): Promise<void> {
  await shoot.page.emulateMedia({ colorScheme: 'light' });
  await shoot.press('Chats', 'tab');
  await shoot.app.getByRole('button', { name: 'Catch up' }).scrollIntoViewIfNeeded();
  // A second press scrolls to the top.
  await shoot.press('Chats', 'tab');
  await shoot.snap('Catch up');
  await shoot.press('Catch up');
  await shoot.snap('Waiting for you');
  await shoot.press('Open Festival crew');
  await shoot.press('Ramen', 'radio');
  await shoot.page.mouse.wheel(0, 1000);
  await shoot.snap('5 of 5 voted');
  await shoot.press(BACK);
  await shoot.press('Priya Nair');
  await shoot.press('Suggest replies');
  await shoot.snap('Replies to');
  await shoot.press(BACK);
}

async function meet(shoot: Shoot): Promise<void> {
  await shoot.page.emulateMedia({ colorScheme: 'dark' });
  await shoot.press('Pulse Around Me', 'tab');
  await shoot.press('People', 'tab');
  await shoot.press('I am 18 or older', 'checkbox');
  await shoot.snap('Meet people nearby');
  await shoot.press('Continue');
  await shoot.press('Food', 'radio');
  await shoot.app
    .getByRole('textbox', { name: 'A line about you' })
    .fill('Hungry after the last set');
  await shoot.press('Live music', 'checkbox');
  await shoot.press('Photography', 'checkbox');
  await shoot.snap('What others see');
  await shoot.press('Open to meet for');
  await shoot.snap('wave waiting');
  await shoot.press(/^Wave at/);
  await shoot.press('Send wave');
  await shoot.press(/^Chat with/);
  await shoot.see('starving');
  await shoot.say('Me too. Know anywhere good?');
  await shoot.press(/^Confirm$/);
  await shoot.press('On my way', 'radio');
  await shoot.snap('is on the way');
}

/** One picture each. A scene starts where the one before it ended. */
export const SCENES = { pulses, crowd, chats, meet };
