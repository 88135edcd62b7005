import type { TestLogin } from '../testSignIn';

export interface TestConfiguration {
  apiUrl?: string;
  /** Signs in with this login instead of asking. */
  login?: TestLogin;
}

declare global {
  var norteTestConfiguration: TestConfiguration | undefined;
}

/** End-to-end tests set the global before the bundle loads. */
export function readTestConfiguration(): TestConfiguration {
  return globalThis.norteTestConfiguration ?? {};
}
