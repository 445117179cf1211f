import {useMemo, useState} from 'react';
import type {Workload} from '../../domain/recovery/workload';
import type {BacklogSkip, Offset} from '../../domain/schemas';
import {listBlockedReadings, listSkippableReadings, planSkip} from '../../domain/skip/planSkip';
import type {SkipRequest} from '../../domain/skip/planSkip';
import {getPartitionKey} from '../../domain/skip/skipTargets';
import type {PartitionReading} from '../../domain/snapshots/measureTopic';
import {compactOffset} from '../../domain/snapshots/offsets';
import {formatOffset} from '../../presentation/recovery/partitionText';

export type SkipValues = {
  mode: SkipRequest['mode'];
  keptMinutes: number;
  /** `getPartitionKey` of the blocked partition. */
  partitionKey: string | undefined;
  offsetText: string;
};

export type SkipForm = {
  values: SkipValues;
  /** The partitions whose commits do not move. A crash loop leaves them without an owner. */
  stalledReadings: readonly PartitionReading[];
  selectedReading: PartitionReading | undefined;
  offsetError: string | undefined;
  /** Null while the values are incomplete, or skip nothing. */
  skip: BacklogSkip | null;
  changeValues: (changes: Partial<SkipValues>) => void;
};

const DEFAULT_KEPT_MINUTES = 15;

/** Digits, with or without thousands separators. */
const OFFSET_PATTERN = /^(\d{1,19}|\d{1,3}([,. ]\d{3}){1,6})$/;

export function getReadingKey({topicName, row}: PartitionReading): string {
  return getPartitionKey(topicName, row.partition);
}

function parseOffset(text: string): Offset | null {
  return OFFSET_PATTERN.test(text.trim()) ? compactOffset(text.replace(/\D/g, '')) : null;
}

function createRequest(
  {mode, keptMinutes, offsetText}: SkipValues,
  reading: PartitionReading | undefined,
): SkipRequest | null {
  if (mode !== 'blockingMessage') {
    return {mode, keptMinutes};
  }
  const offset = parseOffset(offsetText);
  return reading && offset !== null
    ? {mode, topicName: reading.topicName, partition: reading.row.partition, offset}
    : null;
}

export function useSkipForm(workload: Workload): SkipForm {
  const stalledReadings = useMemo(
    () => listSkippableReadings(workload).filter(({stall}) => stall !== null),
    [workload],
  );
  const [values, setValues] = useState((): SkipValues => {
    const [blockedReading] = listBlockedReadings(workload);
    const reading = blockedReading ?? stalledReadings[0];
    return {
      mode: blockedReading ? 'blockingMessage' : 'keepRecent',
      keptMinutes: DEFAULT_KEPT_MINUTES,
      partitionKey: reading && getReadingKey(reading),
      offsetText: '',
    };
  });
  const selectedReading = stalledReadings.find(
    reading => getReadingKey(reading) === values.partitionKey,
  );
  const skip = useMemo(() => {
    const request = createRequest(values, selectedReading);
    return request && planSkip(workload, request);
  }, [workload, values, selectedReading]);

  return {
    values,
    stalledReadings,
    selectedReading,
    offsetError:
      selectedReading && values.offsetText !== '' && skip === null
        ? `Enter an unread offset: at least ${formatOffset(selectedReading.row.currentOffset)}, and below ${formatOffset(selectedReading.row.logEndOffset)}.`
        : undefined,
    skip,
    changeValues: changes => setValues(previous => ({...previous, ...changes})),
  };
}
