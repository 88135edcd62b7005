export interface EndpointCheck {
  name: string;
  /** Rejects when the check fails. */
  run(): Promise<void>;
}

interface CheckResult {
  passed: boolean;
  durationMs: number;
  failure?: string;
}

/** Includes the vendor's own message, which is safe here because the checks send only samples. */
function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message} ${describeFailure(error.cause)}` : error.message;
}

export async function runCheck(check: EndpointCheck): Promise<CheckResult> {
  const startTime = performance.now();
  const getDurationMs = (): number => Math.round(performance.now() - startTime);
  try {
    await check.run();
    return { passed: true, durationMs: getDurationMs() };
  } catch (error) {
    return {
      passed: false,
      durationMs: getDurationMs(),
      failure: describeFailure(error),
    };
  }
}
