import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SAMPLE_RATE, SAMPLES_PER_MS } from '@/domain/audio/pcm';
import { createResampler } from '@/domain/audio/resampler';
import { encodeWav } from '@/domain/audio/wav';
import { createTone } from '@test/voice/signals';

import type { AppDriver } from './AppDriver';
import { test } from './fixtures';

const SPEECH_MS = 1000;
const NOISE_FLOOR_GAIN = 0.002;

/** Returns a `test` whose microphone repeats one second of sound and `pauseMs` of near silence. */
export function createVoiceTest({ pauseMs }: { pauseMs: number }) {
  return test.extend({
    permissions: ['microphone'],
    launchOptions: [
      async ({ launchOptions }, provideFixture) => {
        const signal = createTone(SPEECH_MS + pauseMs).map((sample, index) =>
          index < SPEECH_MS * SAMPLES_PER_MS ? sample : sample * NOISE_FLOOR_GAIN,
        );
        const directory = await mkdtemp(join(tmpdir(), 'norte-microphone-'));
        const filePath = join(directory, 'input.wav');
        await writeFile(filePath, encodeWav(createResampler(SAMPLE_RATE)(signal)));
        await provideFixture({
          ...launchOptions,
          args: [
            ...(launchOptions.args ?? []),
            '--deny-permission-prompts',
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-audio-capture=${filePath}`,
          ],
        });
        await rm(directory, { recursive: true });
      },
      { scope: 'worker' },
    ],
  });
}

/** Starts from Home, with the third persona. */
export async function startConversation(app: AppDriver) {
  await app.pressControl(app.t('home.talkToCoach'));
  await app.pressControl(/^Sol,/, 'radio');
  await app.pressControl(app.t('voice.picker.start', { name: 'Sol' }));
}

export async function chooseAreaAndMood(app: AppDriver) {
  const sheet = app.page.getByRole('dialog');
  await sheet.getByRole('radio', { name: app.t('areas.professional') }).click();
  await sheet.getByRole('radio', { name: app.t('moods.hopeful') }).click();
}

export async function openVoiceEntry(app: AppDriver) {
  await app.pressControl(app.t('tabs.Journal'), 'tab');
  await app.getText(app.t('voice.save.entryTitle', { name: 'Sol' })).click();
}

export function getTranscriptTurns(app: AppDriver) {
  return app.getControl(app.t('voice.transcript'), 'list').getByRole('listitem');
}
