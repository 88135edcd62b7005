import { exitOnStartupError } from '../../errors/exit-on-startup-error.js';
import { createVoiceChecks } from '../../voice/voice-checks.js';
import { voiceConfig } from '../../voice/voice.config.js';
import { aiConfig } from '../ai.config.js';
import { ModelClient } from '../model/model.client.js';
import { runCheck } from './endpoint-check.js';
import { createTextChecks } from './text-checks.js';

try {
  const config = aiConfig();
  const modelClient = new ModelClient(config);
  const checks = [
    ...createTextChecks(config, modelClient),
    ...createVoiceChecks(config, voiceConfig()),
  ];
  console.log(`Checking ${config.model} at ${config.baseUrl}\n`);

  // Sequential, so that each duration is that of one request on an idle endpoint.
  let passedCount = 0;
  for (const check of checks) {
    const { passed, durationMs, failure } = await runCheck(check);
    console.log(`${passed ? 'PASS' : 'FAIL'} ${String(durationMs).padStart(6)} ms  ${check.name}`);
    if (passed) {
      passedCount += 1;
    } else {
      console.log(`${' '.repeat(16)}${failure}`);
    }
  }

  console.log(`\n${passedCount} of ${checks.length} checks passed.`);
  process.exitCode = passedCount === checks.length ? 0 : 1;
} catch (error) {
  exitOnStartupError(error);
}
