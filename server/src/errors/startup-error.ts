/** A configuration problem that the operator must correct. Its message is printed without a stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
