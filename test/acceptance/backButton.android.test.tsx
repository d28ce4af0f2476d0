import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../app/renderApp';
import {
  getButton,
  getHeading,
  openRecipe,
  openTab,
  pressButton,
  pressHardwareBack,
  queryHeading,
  signIn,
  typeText,
} from '../app/userActions';

describe('Android’s back button', () => {
  test('closes a sheet first, and then the screen', async () => {
    await renderApp();
    await openRecipe('Bumbo');
    await pressButton('Add to a list');

    await pressHardwareBack();
    expect(queryHeading('Add to a list')).not.toBeOnTheScreen();
    expect(getHeading('Ingredients')).toBeVisible();

    await pressHardwareBack();
    expect(getHeading('Recipes')).toBeVisible();
  });

  test('closes a dialog without leaving its tab', async () => {
    await renderApp();
    await openTab('Lists');
    await pressButton('Create a list');

    await pressHardwareBack();

    expect(getHeading('No lists yet')).toBeVisible();
  });

  test('asks before it drops typed text, and a second press keeps the text', async () => {
    await renderApp();
    await openRecipe('Bumbo');
    await pressButton('Add a comment');
    await typeText('Comment', 'Draft');

    await pressHardwareBack();
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();

    await pressHardwareBack();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Draft');
  });

  test('does not close a dialog whose action is in progress', async () => {
    const device = await renderApp();
    await signIn(device);
    const { release } = device.syncApi.holdResponse('deleteAccountData');
    await pressButton('Delete my synced data');
    await pressButton('Delete');

    await pressHardwareBack();
    expect(getHeading('Delete your synced data?')).toBeOnTheScreen();

    await act(async () => release());
    expect(getButton('Sign in')).toBeVisible();
  });
});
