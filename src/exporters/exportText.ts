import {DISCLAIMER} from '../presentation/disclaimer';
import {formatCount, formatDuration} from '../presentation/formatting';

/** Returns "2027-01-09 03:00 UTC". An export is read in other time zones than the phone's. */
export function formatUtcTime(timestamp: string): string {
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 16)} UTC`;
}

export function describeUnreadableRecords(unreadableRecordCount: number): string {
  const records = formatCount(unreadableRecordCount, 'stored record');
  return `This export is incomplete: ${records} could not be read. A topic, group or decision may be missing.`;
}

/** Adds a warning to the disclaimer when records are missing, for a file that has one place for both. */
export function formatDisclaimer(unreadableRecordCount: number): string {
  return unreadableRecordCount === 0
    ? DISCLAIMER
    : `${describeUnreadableRecords(unreadableRecordCount)} ${DISCLAIMER}`;
}

export function describeRetentionDeadline(deadlineSeconds: number): string {
  const timing =
    deadlineSeconds === 0 ? 'is already expiring' : `expires in ${formatDuration(deadlineSeconds)}`;
  return `Unread data ${timing}.`;
}
