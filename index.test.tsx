import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getHeading, pressButton } from './test/app/userActions';

test('the production entry registers an app that starts and writes to device storage', async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  const [appKey, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();

  await renderAsync(<Root />);
  await pressButton('Continue');

  expect(appKey).toBe('main');
  expect(getHeading('Recipes')).toBeVisible();
  expect(await AsyncStorage.getItem('jorum/settings/v1/noticeSeen')).toBe('true');
});
