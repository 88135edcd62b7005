/** Defaults that leave DATABASE_URL as the only required variable. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATA_ENCRYPTION_KEY: Buffer.from('norte-development-encryption-key').toString('base64'),
  TRUSTED_PROXY_COUNT: '0',
};

/** Tests and benchmarks sign in many accounts from one address. */
export const HIGH_RATE_LIMIT_ENVIRONMENT = {
  USER_REQUESTS_PER_MINUTE: '1000000',
  ANONYMOUS_REQUESTS_PER_MINUTE: '1000000',
};

export function setEnvironmentDefaults(defaults: Record<string, string>): void {
  for (const [name, value] of Object.entries(defaults)) {
    process.env[name] ||= value;
  }
}
