import { classifyWriteError, DiskFullError } from './disk-full-error';

it.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  "File '/Caches/A.otf' could not be written; error: Error Domain=NSCocoaErrorDomain Code=640",
  "File '/Caches/A.otf' does not exist and could not be created",
])('reports a full disk for "%s"', (message) => {
  expect(classifyWriteError(new Error(message))).toBeInstanceOf(DiskFullError);
});

it('returns any other error unchanged', () => {
  const error = new Error('disk I/O error');
  expect(classifyWriteError(error)).toBe(error);
});
