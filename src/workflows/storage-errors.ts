import { UserError } from '@/core/runtime/user-error';
import { DiskFullError } from '@/services/disk-full-error';

/** Awaits `write`, and turns a full disk into a message for the user. */
export async function explainDiskFull<Result>(write: Promise<Result>): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (!(error instanceof DiskFullError)) throw error;
    throw new UserError('Storage is full', 'Free some space on this device, then try again.');
  }
}
