// SQLite's message for SQLITE_FULL, and the Android and iOS messages for ENOSPC.
const DISK_FULL_PATTERN = /disk is full|No space left on device|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
