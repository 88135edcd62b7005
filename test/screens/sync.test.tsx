import { act, screen, waitFor } from '@testing-library/react-native';

import { findRecord } from '@/database/records';
import type { RecordByType, RecordType } from '@/domain/records';

import { createEntry, createEntryRevision, createPurpose } from '../factories';
import { createErrorResponse } from '../fakes/network';
import { createFakePlatform } from '../fakes/platform';
import { createPullResponse } from '../fakes/syncHandlers';
import { fillField, pressControl, renderApp } from '../renderApp';

const stallRequest = () => new Promise(() => {});
const failRequest = () => createErrorResponse(503, 'service_unavailable');

let platform: ReturnType<typeof createFakePlatform>;
beforeEach(() => {
  platform = createFakePlatform();
});

function serveRecord<Type extends RecordType>(type: Type, record: RecordByType[Type]) {
  const { id, updatedAt } = record;
  const records = [{ type, id, updatedAt, version: { tablet: updatedAt }, payload: record }];
  platform.network.handlers['GET /sync/pull'] = () => createPullResponse({ records });
}

describe('initial sync', () => {
  async function signIn() {
    await renderApp({ platform, isSignedIn: false });
    await pressControl(/with Apple/);
  }

  it('opens Home when the account has a purpose on the server', async () => {
    serveRecord('purpose', createPurpose());

    await signIn();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('shows the progress of a long download', async () => {
    const tombstone = {
      type: 'goal' as const,
      id: 'goal',
      updatedAt: 1,
      version: { tablet: 1 },
      payload: null,
    };
    platform.network.handlers['GET /sync/pull'] = jest
      .fn<unknown, []>(stallRequest)
      .mockReturnValueOnce(createPullResponse({ records: [tombstone], remainingChangeCount: 3 }));

    await signIn();

    expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
  });

  it('offers Retry instead of onboarding when the pull fails', async () => {
    platform.network.handlers['GET /sync/pull'] = failRequest;
    await signIn();
    await screen.findByText('Your account didn’t load');
    const requestCount = platform.network.getRequestBodies('GET /sync/pull').length;

    await pressControl('Retry');

    expect(platform.network.getRequestBodies('GET /sync/pull').length).toBeGreaterThan(
      requestCount,
    );
  });
});

describe('triggers', () => {
  it('shows an entry from another device after the app returns to the foreground', async () => {
    await renderApp({ platform });
    await pressControl('Journal', 'tab');
    serveRecord('entry', createEntry({ title: 'From the tablet' }));

    await act(async () => platform.lifecycle.emit('active'));

    expect(await screen.findByRole('button', { name: /^From the tablet/ })).toBeOnTheScreen();
  });

  it('pushes a change after it is saved', async () => {
    await renderApp({ platform });
    await pressControl('Settings');

    await pressControl('Haptics', 'switch');

    await waitFor(() =>
      expect(platform.network.getRequestBodies('POST /sync/push').at(-1)).toMatchObject({
        records: [{ type: 'profile', payload: { hapticsOn: false } }],
      }),
    );
  });

  it('syncs when the connection returns', async () => {
    platform.connectivity.setOnline(false);
    await renderApp({ platform });
    await pressControl('Settings');
    await screen.findByRole('button', { name: 'Sync, Sync off · offline' });

    await act(async () => platform.connectivity.setOnline(true));

    expect(await screen.findByRole('button', { name: /^Sync, Synced/ })).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('shows the pending count during a push', async () => {
    platform.network.handlers['POST /sync/push'] = stallRequest;
    await renderApp({ platform });

    await pressControl('Settings');

    expect(
      await screen.findByRole('button', { name: 'Sync, Syncing 3 changes' }),
    ).toBeOnTheScreen();
  });

  it('turns sync off when the Apple credential is revoked', async () => {
    platform.signIn.isCredentialActive.mockResolvedValue(false);
    await renderApp({ platform });

    await pressControl('Settings');

    expect(await screen.findByText('Sync off · signed out')).toBeOnTheScreen();
    expect(platform.network.getRequestBodies('POST /sync/push')).toEqual([]);
  });

  it('explains records that exceed the storage quota', async () => {
    platform.network.handlers['POST /sync/push'] = () => ({
      results: Array(3).fill('storage_quota_exceeded'),
      tag: 'tag',
      hasMore: false,
    });
    await renderApp({ platform });
    await pressControl('Settings');

    await pressControl('Sync, 3 not synced');

    expect(await screen.findByText(/Your cloud storage is full/)).toBeOnTheScreen();
  });
});

it('restores an earlier version from the entry screen', async () => {
  const entry = createEntry({ title: 'Walk', body: 'A C' });
  const entryRevision = [createEntryRevision({ entryId: entry.id, body: 'A B' })];
  const { database } = await renderApp({ records: { entry: [entry], entryRevision } });
  await pressControl(/^Walk, /);
  await pressControl('1 earlier version');

  await pressControl('Restore');

  expect(await findRecord(database, 'entry', entry.id)).toMatchObject({ body: 'A B' });
});

describe('deletion', () => {
  async function openDeletion(rowLabel: string, confirmation = 'DELETE') {
    await renderApp({ platform });
    await pressControl('Settings');
    await pressControl(rowLabel);
    await fillField('Type DELETE to confirm', confirmation);
  }

  it('requires the confirmation word', async () => {
    await openDeletion('Delete all my data', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('explains why it is unavailable offline', async () => {
    platform.connectivity.setOnline(false);

    await openDeletion('Delete all my data');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
    expect(screen.getByText(/Connect so that your cloud copy is deleted too/)).toBeOnTheScreen();
  });

  it('shows the error when the server refuses', async () => {
    platform.network.handlers['DELETE /me/data'] = failRequest;
    await openDeletion('Delete all my data');

    await pressControl('Delete everything');

    expect(await screen.findByText(/The deletion didn’t finish. Norte’s server/)).toBeOnTheScreen();
  });

  it('returns to onboarding', async () => {
    await openDeletion('Delete all my data');

    await pressControl('Delete everything');

    expect(await screen.findByLabelText('Passions')).toHaveDisplayValue('');
  });

  it('clears the image cache', async () => {
    await openDeletion('Delete all my data');

    await pressControl('Delete everything');

    await screen.findByLabelText('Passions');
    expect(platform.clearImageCache).toHaveBeenCalled();
  });

  it('returns to Welcome after the account is deleted', async () => {
    await openDeletion('Delete account');

    await pressControl('Delete my account');

    expect(await screen.findByRole('button', { name: /with Apple/ })).toBeOnTheScreen();
    expect(platform.network.getRequestBodies('DELETE /me')).toHaveLength(1);
  });

  it('reports that the account remains when only its data could be deleted', async () => {
    platform.network.handlers['DELETE /me'] = failRequest;
    await openDeletion('Delete account');

    await pressControl('Delete my account');

    expect(await screen.findByText(/but your account wasn’t/)).toBeOnTheScreen();
  });
});
