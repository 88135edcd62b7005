import { createPurpose } from '@test/factories';
import { createTestDatabase } from '@test/sqlite';

import { findCurrentPurpose } from './purposeRepository';

describe('findCurrentPurpose', () => {
  it('prefers the greater version to the later date', async () => {
    const expected = createPurpose({ version: 2, createdAt: 1 });
    const database = await createTestDatabase({
      purpose: [createPurpose({ version: 1, createdAt: 2 }), expected],
    });
    expect((await findCurrentPurpose(database))?.id).toBe(expected.id);
  });

  it('takes the later of two purposes with the same version', async () => {
    const expected = createPurpose({ version: 2, createdAt: 2 });
    const database = await createTestDatabase({
      purpose: [createPurpose({ version: 2, createdAt: 1 }), expected],
    });
    expect((await findCurrentPurpose(database))?.id).toBe(expected.id);
  });
});
