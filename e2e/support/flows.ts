/** Steps that several tests share. Unless noted, each starts on a screen with the tab bar. */
import { expect } from '@playwright/test';
import type { Device } from './device';
import { buildPhotoFile } from './files';

export async function openRecipe(device: Device, name: string) {
  await device.selectTab('Recipes');
  await device.fillSearch(name);
  await device.pressButtons(name);
  await expect(device.getHeading(name)).toBeVisible();
}

export async function tickIngredients(device: Device, ...names: string[]) {
  await device.selectTab('Inventory');
  for (const name of names) {
    await device.fillSearch(name);
    await device.toggleCheckboxes(name);
    await expect(device.getCheckbox(name)).toBeChecked();
  }
}

export async function createFirstList(device: Device, name: string) {
  await device.selectTab('Lists');
  await device.pressButtons('Create a list');
  await device.fillField('List name', name);
  await device.page.getByRole('dialog').getByRole('button', { name: 'Create' }).click();
  await expect(device.getButton(name)).toBeVisible();
}

/** Ends on List Detail. */
export async function addRecipesToList(device: Device, listName: string, recipeNames: string[]) {
  await device.pressButtons(listName, 'Add recipes');
  for (const name of recipeNames) {
    await device.fillSearch(name);
    await device.toggleCheckboxes(name);
    await expect(device.getCheckbox(name)).toBeChecked();
  }
  await device.pressButtons('Done');
}

export async function requestCode(device: Device, email: string) {
  await device.selectTab('Settings');
  await device.pressButtons('Sign in');
  await device.fillField('Email', email);
  await device.pressButtons('Send code');
}

/** Starts on the sheet "Add a photo". */
export async function attachPhoto(device: Device) {
  await device.chooseFile('Choose from your library', await buildPhotoFile());
  await expect(device.getButton('Replace')).toBeVisible();
}
