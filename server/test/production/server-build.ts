import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import packageJson from '../../package.json' with { type: 'json' };

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
const STARTUP_TIMEOUT_MS = 50_000;

/** Builds a deployment in a temporary directory that has no development dependency. */
export async function buildServer(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'norte-server-'));
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', join(directory, 'dist')], {
    cwd: SERVER_DIRECTORY,
  });
  for (const name of ['package.json', 'migrations']) {
    await cp(join(SERVER_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  for (const name of Object.keys(packageJson.dependencies)) {
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
  return directory;
}

/** Runs the build with exactly the variables in `environment`, until the current test ends. */
export function spawnServer(directory: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['dist/main.js'], { cwd: directory, env: environment });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  function getUrl() {
    const url = /Listening on (http:[^"]+)/.exec(output)?.[1];
    if (!url) {
      throw new Error(`The server is not listening. Output: ${output}`);
    }
    return url;
  }

  return { child, exit, waitForUrl: () => vi.waitFor(getUrl, STARTUP_TIMEOUT_MS) };
}
