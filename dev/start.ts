/** `npm run dev`: starts the API server and Expo, and stops both on Ctrl-C. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const apiPort = process.env.API_PORT ?? '8000';
const metroPort = process.env.METRO_PORT ?? '8081';

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

function reportMissingServer(remedy: string): void {
  console.warn(`\nThe app runs without sync. ${remedy}\n`);
}

function startServer(): ChildProcess | undefined {
  const runPython = ['-C', 'server', 'run', 'python'];
  const check = spawnSync('poetry', [...runPython, '-c', 'import jorum_server']);
  if (check.status !== 0) {
    reportMissingServer('To add it, install Poetry and run `poetry -C server install`.');
    return undefined;
  }
  const serveArguments = ['-m', 'dev.serve', '--host', '0.0.0.0', '--port', apiPort];
  const server = spawn('poetry', [...runPython, ...serveArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (exitCode) => {
    if (exitCode) reportMissingServer('The server stopped for the reason above.');
  });
  return server;
}

function startExpo(): ChildProcess {
  const expoCli = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', '--port', metroPort], {
    stdio: 'inherit',
    env: {
      // Starts without a network or an Expo account. The caller's environment overrides these.
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: `http://${findLanAddress()}:${apiPort}`,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      ...process.env,
    },
  });
}

const server = startServer();
const expo = startExpo();
console.log(`Browser preview: http://localhost:${metroPort}/preview.html`);
console.log('Expo Go on an iPhone or iPad: `npx expo login`, then `EXPO_OFFLINE=0 npm run dev`.');
console.log('Demo account: demo@example.com. Sign-in codes are printed here.\n');

// Expo reads Ctrl-C as a key and exits by itself; the server follows it in every case.
expo.on('exit', (exitCode) => {
  server?.kill('SIGTERM');
  process.exitCode = exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
