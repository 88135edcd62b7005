import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface TestServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Starts the real server on a free loopback port and an empty temporary database. */
export async function startTestServer(): Promise<TestServer> {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'dev/temporary-main.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: '0', FAKE_MODEL_PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGTERM');
    await exit;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /Norte API: (\S+)/.exec(line)?.[1];
    if (url) {
      setImmediate(() => child.stdout.resume());
      return { url, stopServer };
    }
  }
  throw new Error('The server exited before listening. Check DATABASE_URL.');
}
