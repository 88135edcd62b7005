/** An error that the fake model server sends in the vendor's response format. */
export class VendorError extends Error {
  constructor(
    readonly status: number,
    readonly type: 'invalid_request_error' | 'insufficient_quota' | 'server_error',
    message: string,
  ) {
    super(message);
  }
}
