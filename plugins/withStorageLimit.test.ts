import type { AndroidConfig, ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';
import { withStorageLimit } from './withStorageLimit';

type Properties = AndroidConfig.Properties.PropertiesItem[];

const limit = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' } as const;

/** Runs the plugin's mod on the items of gradle.properties, as prebuild does. */
async function applyPlugin(modResults: Properties) {
  const config: ExportedConfig = withStorageLimit({ name: 'Jorum', slug: 'jorum' });
  const modConfig = {
    ...config,
    modResults,
    modRequest: {},
  } as ExportedConfigWithProps<Properties>;
  return (await config.mods!.android!.gradleProperties!(modConfig)).modResults;
}

test('adds the limit and keeps the other items', async () => {
  const items: Properties = [
    { type: 'comment', value: 'Engine' },
    { type: 'property', key: 'hermesEnabled', value: 'true' },
  ];
  expect(await applyPlugin(items)).toEqual([...items, limit]);
});

test('replaces an existing limit', async () => {
  expect(await applyPlugin([{ ...limit, value: '6' }])).toEqual([limit]);
});
