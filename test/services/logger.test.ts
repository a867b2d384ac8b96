import { createLogger } from '@services/native/logger';

test.each([
  [new TypeError('private note'), 'TypeError'],
  [Object.assign(new Error('private note'), { code: 'ENOSPC' }), 'Error (ENOSPC)'],
  [{ code: -1, message: 'private note' }, 'object (-1)'],
  ['private note', 'string'],
  [undefined, 'undefined'],
])('logs %p without its message, as %p', (error, expectedDescription) => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  createLogger().logError('saveEntry', error);
  expect(consoleError.mock.calls).toEqual([[`saveEntry failed: ${expectedDescription}`]]);
  consoleError.mockRestore();
});
