import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { colorsByScheme } from '../../src/theme/colors';
import { createFakeDevice } from '../app/fakeDevice';
import { buildEntry, buildTicks, FISH_HOUSE } from '../app/fixtures';
import { pickOption } from '../app/nativeControls';
import { advanceTimers, renderApp, restartApp } from '../app/renderApp';
import {
  getButton,
  getHeading,
  openRecipe,
  openTab,
  pressButton,
  pressRadio,
} from '../app/userActions';
import { matchLabel } from '../matchLabel';

describe('units', () => {
  test.each([
    ['US', '12 oz'],
    ['FR', '355 ml'],
    [null, '355 ml'],
  ])('in region %s, cognac first shows as %s', async (regionCode, amount) => {
    await renderApp({ regionCode });
    await openRecipe(FISH_HOUSE.name);
    expect(getButton(matchLabel(`${amount} Cognac`))).toBeVisible();
  });

  test('the picker overrides the region, also after a restart', async () => {
    const device = await renderApp({ regionCode: 'US' });
    await openTab('Settings');
    await pressButton('Units, US');
    await pickOption('Units', 'Metric');
    await pressButton('Done');

    await restartApp(device);

    await openRecipe(FISH_HOUSE.name);
    expect(getButton(/^355 ml Cognac/)).toBeVisible();
  });
});

describe('Settings', () => {
  test('the theme applies at once and survives a restart', async () => {
    const device = await renderApp();
    await openTab('Settings');
    expect(getHeading('Settings')).toHaveStyle({ color: colorsByScheme.light.text });

    await pressRadio('Dark');
    expect(getHeading('Settings')).toHaveStyle({ color: colorsByScheme.dark.text });

    await restartApp(device);
    expect(getHeading('Recipes')).toHaveStyle({ color: colorsByScheme.dark.text });
  });

  test('the theme is passed on to the system’s own views', async () => {
    const device = createFakeDevice();
    const applyNativeTheme = jest.spyOn(device, 'applyNativeTheme');
    await restartApp(device);
    await openTab('Settings');

    await pressRadio('Dark');

    expect(applyNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  test('shows the moderation notice again', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton('Drinking responsibly');
    expect(getHeading('Please drink responsibly')).toBeVisible();

    await pressButton('Continue');

    expect(getHeading('Settings')).toBeVisible();
  });

  test('opens the privacy summary', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton('Privacy');
    expect(screen.getByText('No ads, no analytics, no tracking')).toBeVisible();
  });

  test('About has the version and the bibliography', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton('About Jorum');

    expect(screen.getByText('Version 1.2.3')).toBeVisible();
    expect(screen.getAllByText(FISH_HOUSE.citation.title)[0]).toBeVisible();
  });
});

describe('a tap on the selected tab', () => {
  // React Navigation scrolls in the next animation frame.
  const FRAME_MS = 20;

  test.each(['Recipes', 'Can Make', 'Inventory', 'Lists', 'Journal', 'Settings'] as const)(
    'scrolls %s to the top',
    async (tabName) => {
      await renderApp({ records: buildTicks('nutmeg') });
      await openTab(tabName);
      await advanceTimers(FRAME_MS);
      const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

      await openTab(tabName);
      await advanceTimers(FRAME_MS);

      expect(scrollTo.mock.calls).toEqual([[expect.objectContaining({ y: 0, animated: true })]]);
    },
  );
});

describe('the error boundary', () => {
  test('shows a render error, and recovers with the data intact', async () => {
    const device = await renderApp({ records: [buildEntry({ text: 'Too sweet' })] });
    // React logs the errors that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    const getTime = jest.spyOn(device.clock, 'now').mockImplementation(() => {
      throw new Error('Clock failure');
    });
    await openTab('Journal');
    expect(getHeading('Something went wrong')).toBeVisible();

    getTime.mockRestore();
    await pressButton('Try again');

    await openTab('Journal');
    expect(getButton(/Too sweet$/)).toBeVisible();
  });
});
