import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB is less than a long journal needs. The database grows only with use. */
const STORAGE_LIMIT_MB = 512;

export const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => !('key' in item) || item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_LIMIT_MB) },
    ];
    return modConfig;
  });
