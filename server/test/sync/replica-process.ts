import { fork } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Starts a server in a separate process, which ends with the current test. */
export async function startReplicaProcess(databaseUrl: string) {
  const child = fork(new URL('replica-main.ts', import.meta.url), {
    execArgv: ['--import', '@swc-node/register/esm-register'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exit = once(child, 'exit');
  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const [url] = await once(child, 'message');
  return { url: String(url), killProcess };
}
