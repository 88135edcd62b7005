export function createFakeDeviceLock() {
  return {
    authenticateOwner: jest.fn().mockResolvedValue('authenticated'),
    isSuspended: jest.fn().mockReturnValue(false),
    setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
  };
}
