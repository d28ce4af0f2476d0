import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const CODE_TIMEOUT_MS = 10_000;

/** Tests sign in far more often than the default limits allow. */
const RELAXED_RATE_LIMITS = {
  CODE_RESEND_INTERVAL_SECONDS: '0',
  CODES_PER_EMAIL_PER_HOUR: '10000',
  CODES_PER_EMAIL_PER_DAY: '10000',
  CODES_PER_IP_PER_HOUR: '10000',
};

export interface TestServer {
  url: string;
  /** Resolves to the next unread code that the server's SMTP path delivered to `email`. */
  readCode(email: string): Promise<string>;
  /** Resolves once the server has exited and dropped its database. */
  stop(): Promise<void>;
}

interface ServerOptions {
  /** 0 selects a free port. */
  port?: number;
  environment?: Record<string, string>;
}

/** Starts the real server on a temporary PostgreSQL database. */
export async function startServer({
  port = 0,
  environment,
}: ServerOptions = {}): Promise<TestServer> {
  const serveArguments = ['-m', 'dev.serve', '--port', String(port), '--temporary-database'];
  const child = spawn('poetry', ['-C', SERVER_DIRECTORY, 'run', 'python', ...serveArguments], {
    env: { ...process.env, ...RELAXED_RATE_LIMITS, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const codeEvents = new EventEmitter();
  const unreadCodesByEmail = new Map<string, string[]>();

  const url = await new Promise<string>((resolve, reject) => {
    exit.then(([status]) => reject(new Error(`The server exited with status ${status}`)), reject);
    createInterface({ input: child.stdout }).on('line', (line) => {
      const [, listeningUrl] = /^Jorum API listening on (\S+)/.exec(line) ?? [];
      if (listeningUrl) resolve(listeningUrl);
      const [, email, code] = /^Sign-in code for (\S+): (\d+)/.exec(line) ?? [];
      if (email && code) {
        unreadCodesByEmail.set(email, [...(unreadCodesByEmail.get(email) ?? []), code]);
        codeEvents.emit(email);
      }
    });
  });

  async function readCode(email: string): Promise<string> {
    const code = unreadCodesByEmail.get(email)?.shift();
    if (code) return code;
    await once(codeEvents, email, { signal: AbortSignal.timeout(CODE_TIMEOUT_MS) });
    return readCode(email);
  }

  return {
    url,
    readCode,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
