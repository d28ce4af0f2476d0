import { createFakeDevice } from '../../test/app/fakeDevice';
import { EMAIL, flushPromises } from '../../test/fakes/testDevice';
import { createAppStore } from './appStore';

async function startStore(device = createFakeDevice()) {
  const store = createAppStore(device);
  await store.actions.startApp();
  return { ...store, device };
}

test('two stores share no state', async () => {
  const [firstStore, secondStore] = [await startStore(), await startStore()];
  await firstStore.actions.createList('Party');

  expect(firstStore.state.getState().lists).toHaveLength(1);
  expect(secondStore.state.getState().lists).toEqual([]);
});

test('a setting that cannot be stored still applies, and the failure is shown', async () => {
  const { state, actions, device } = await startStore();
  device.storage.shouldFailWrites = true;

  await actions.changeSetting('units', 'us');

  expect(state.getState()).toMatchObject({ settings: { units: 'us' }, toast: { tone: 'danger' } });
});

test('a filter change keeps the other criteria', async () => {
  const { state, actions } = await startStore();
  actions.changeRecipeFilters({ centuries: [18] });
  actions.changeRecipeFilters({ temperature: 'hot' });
  expect(state.getState().recipeFilters).toMatchObject({ centuries: [18], temperature: 'hot' });
});

test('a repeated toast gets a new id, which restarts its timeout', async () => {
  const { state, actions } = await startStore();
  actions.showToast({ message: 'Saved', tone: 'success' });
  const firstId = state.getState().toast?.id;

  actions.showToast({ message: 'Saved', tone: 'success' });

  expect(state.getState().toast?.id).not.toBe(firstId);
});

test('stopApp ends syncing', async () => {
  const { actions, syncEngine, device } = await startStore();
  await syncEngine.requestCode(EMAIL);
  await syncEngine.verifyCode(EMAIL, device.server.getCode(EMAIL));
  await flushPromises();

  actions.stopApp();
  device.connectivity.emitForeground();
  await flushPromises();

  expect(device.syncApi.countCalls('pull')).toBe(1);
});
