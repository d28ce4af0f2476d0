import { expect, test } from '../support/fixtures';
import { addRecipesToList, createFirstList } from '../support/flows';

const LIST_NAME = 'Saturday <b>&';
const RECIPE_NAMES = ['Bumbo', 'Holland Punch', 'Glasgow Punch'];

test('a host plans three punches for 35 guests, shops, makes one and records it', async ({
  device,
  context,
}) => {
  await device.launchApp();

  await test.step('plan one cup of each punch for every guest', async () => {
    await createFirstList(device, LIST_NAME);
    await addRecipesToList(device, LIST_NAME, RECIPE_NAMES);
    await device.pressButtons('Guest count');
    await device.fillField('Guests', '35');
    await device.fillField('Cups each', '3');
    await device.pressButtons('Make 35 servings of each');
    await expect(device.getText(/105 servings/)).toBeVisible();
    await expect(device.getHeading('Get ahead')).toBeVisible();
  });

  await test.step('share the menu card and the prep sheet', async () => {
    const documentPage = await context.newPage();
    for (const documentName of ['Menu card', 'Prep sheet']) {
      await device.page.bringToFront();
      await device.pressButtons('Share or print');
      await documentPage.setContent((await device.readSharedFile(documentName)).text);
      for (const name of [LIST_NAME, ...RECIPE_NAMES]) {
        await expect(documentPage.getByRole('heading', { name }).first()).toBeVisible();
      }
    }
    await documentPage.close();
  });

  await test.step('buy everything on the shopping list', async () => {
    await device.pressButtons('Shopping list');
    const { text } = await device.readSharedFile('Share the shopping list');
    for (const name of ['Genever', 'Rum', 'Jamaican rum', 'Lemons', 'Limes', 'Sugar', 'Nutmeg']) {
      expect(text).toContain(name);
      await device.toggleCheckboxes(name);
      await expect(device.getCheckbox(name)).toBeChecked();
    }
    await expect(device.getHeading('Nothing to buy')).toBeVisible();
  });

  await test.step('make one punch step by step', async () => {
    await device.pressButtons('Back');
    // The center of the card is its servings chip.
    await device.getButton('Bumbo').getByText('Bumbo').click();
    await expect(device.getText(/^Can make$/)).toBeVisible();
    await device.pressButtons('Make, shop or share', 'Step by step');
    await expect(device.getHeading('Ingredients for 35')).toBeVisible();
    const tasks = await device.page.getByRole('checkbox').all();
    for (const task of tasks) await task.click();
    await expect(device.getText(`${tasks.length} of ${tasks.length}`)).toBeVisible();
  });

  await test.step('record it', async () => {
    await device.pressButtons('I made this');
    await expect(device.getField('Servings')).toHaveValue('35');
    await device.fillField('Note (optional)', 'Gone by nine');
    await device.pressButtons('Save');
    await expect(device.getAlert('Saved to your journal')).toBeVisible();
    await device.restartApp();
    await device.selectTab('Journal');
    await expect(device.getButton('Bumbo')).toHaveAccessibleName(/Made.*served 35, Gone by nine/);
    await expect(device.getText('1 of 64 made')).toBeVisible();
  });
});
