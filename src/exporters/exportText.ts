import {formatCount, formatDuration} from '../presentation/formatting';

/** Returns "2027-01-09 03:00 UTC". An export is read in other time zones than the phone's. */
export function formatUtcTime(timestamp: string): string {
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 16)} UTC`;
}

export function describeUnreadableRecords(unreadableRecordCount: number): string {
  const records = formatCount(unreadableRecordCount, 'stored record');
  return `This export is incomplete: ${records} could not be read. A topic, group or decision may be missing.`;
}

export function describeRetentionDeadline(deadlineSeconds: number): string {
  const timing =
    deadlineSeconds === 0 ? 'is already expiring' : `expires in ${formatDuration(deadlineSeconds)}`;
  return `Unread data ${timing}. retention.bytes is not modelled.`;
}
