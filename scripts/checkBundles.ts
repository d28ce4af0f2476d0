/** Fails when an exported bundle holds a module from dev/ or test/. Needs the source maps. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE = /^\/(dev|test|e2e|bench|server)\//;

function listBundledModules(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources as string[]);
}

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/App.tsx')) throw new Error(`The ${platform} source map lacks /App.tsx`);
  const developmentModules = modules.filter((path) => DEVELOPMENT_MODULE.test(path));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${modules.length} modules, none for development.`);
}
