import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../src');
const DEPLOYMENT_PAGE = join(import.meta.dirname, '../../../docs/deployment.md');

function findMatches(path: string, pattern: RegExp) {
  return readFileSync(path, 'utf8').match(pattern) ?? [];
}

it('documents exactly the environment variables that the server reads', () => {
  const declaredNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.config.ts'))
    .flatMap((path) => findMatches(join(SOURCE_DIRECTORY, path), /[A-Z_]+(?=: z\b)/g));

  const documentedNames = findMatches(DEPLOYMENT_PAGE, /(?<=`)[A-Z_]+(?=`)/g);

  expect(new Set(documentedNames)).toEqual(new Set(declaredNames));
});
