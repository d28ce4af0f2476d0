import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { EMAIL } from '../fakes/testDevice';
import { matchLabel } from '../matchLabel';
import type { FakeDevice } from './fakeDevice';

type Name = string | RegExp;
type TabName = 'Recipes' | 'Can Make' | 'Inventory' | 'Lists' | 'Journal' | 'Settings';

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });
export const getCheckbox = (name: Name) => screen.getByRole('checkbox', { name });
export const getHeading = (name: Name) => screen.getByRole('heading', { name });
export const queryHeading = (name: Name) => screen.queryByRole('heading', { name });

/** The labels of the visible buttons that match `name`, in reading order. */
export function getButtonLabels(name: Name): string[] {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

/** Unlike `fireEventAsync`, does not await the handler, which may wait for a held response. */
export function pressButton(name: Name) {
  const button = getButton(name);
  return act(async () => void fireEvent.press(button));
}

export const pressCheckbox = (name: Name) => fireEventAsync.press(getCheckbox(name));
export const pressRadio = (name: Name) => fireEventAsync.press(screen.getByRole('radio', { name }));

export function typeText(label: Name, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function search(query: string) {
  return fireEventAsync.changeText(screen.getByRole('searchbox'), query);
}

export function openTab(name: TabName) {
  return fireEventAsync.press(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export const goBack = () => pressButton('Back');

export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function findRecipeCard(recipeName: string) {
  await openTab('Recipes');
  await search(recipeName);
  return getButton(matchLabel(recipeName));
}

export async function openRecipe(recipeName: string) {
  await fireEventAsync.press(await findRecipeCard(recipeName));
}

export async function findIngredientCheckbox(ingredientName: string) {
  await openTab('Inventory');
  await search(ingredientName);
  return getCheckbox(matchLabel(ingredientName));
}

export async function toggleIngredient(ingredientName: string) {
  await fireEventAsync.press(await findIngredientCheckbox(ingredientName));
}

export async function openList(listName: string) {
  await openTab('Lists');
  await pressButton(matchLabel(listName));
}

/** Starts on the Lists tab or on List Detail. */
export async function renameList(currentName: string, newName: string) {
  await pressButton(`Options for ${currentName}`);
  await pressButton('Rename');
  await typeText('List name', newName);
  await pressButton('Save');
}

export async function requestCode(email = EMAIL) {
  await openTab('Settings');
  await pressButton(/^Sign in( again)?$/);
  await typeText('Email', email);
  await pressButton('Send code');
}

/** Ends on the Settings tab, after the first sync. */
export async function signIn(device: FakeDevice, email = EMAIL) {
  await requestCode(email);
  await typeText('Code', device.server.getCode(email));
}

export async function syncNow() {
  await openTab('Settings');
  await pressButton('Sync now');
}

export const getRecipeNames = () => getButtonLabels(/ · serves \d/).map(getLabelTitle);

/** The recipes of List Detail, in order. */
export function getMenuRecipeNames(): string[] {
  return getButtonLabels(/^Serves \d+, /).map((label) => label.replace(/^Serves \d+, /, ''));
}

function getLabelTitle(label: string): string {
  return label.slice(0, label.indexOf(','));
}

/** Starts on Recipe Detail. */
export async function openRecipeTool(name: 'Step by step' | 'Shopping list' | 'Share') {
  await pressButton('Make, shop or share');
  await pressButton(matchLabel(name));
}

export async function createList(name: string) {
  await openTab('Lists');
  await pressButton(/^Create( a list)?$/);
  await typeText('List name', name);
  await pressButton('Create');
}

/** Deletes a comment or a "made" entry through its form. */
export async function deleteEntry(rowLabel: Name) {
  await pressButton(rowLabel);
  await pressButton('Delete entry');
}
