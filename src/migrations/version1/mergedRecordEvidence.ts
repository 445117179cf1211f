import type {Evidence} from '../../domain/schemas';
import type {Version1Group, Version1Tables} from './schemas';

const RECORD_FIELD_LABELS = {
  topicName: 'Topic',
  consumers: 'Consumers',
  proposedConsumers: 'Proposed consumers',
  perConsumerRate: 'Rate per consumer',
  proposedPerConsumerRate: 'Proposed rate per consumer',
  produceRate: 'Produce rate',
  proposedProduceRate: 'Proposed produce rate',
  lag: 'Lag',
  assignor: 'Assignor',
  owner: 'Owner',
  notes: 'Notes',
};

/** Leaves room for a heading within `MAX_EVIDENCE_LENGTH`, and splits no surrogate pair. */
const PART_PATTERN = /[^]{1,1900}[\uDC00-\uDFFF]?/g;

/** A record that repeats a topic has no subscription, so its per-partition values are included. */
export function describeRecord(record: Version1Group, hasSubscription: boolean): string {
  const lines = Object.entries(RECORD_FIELD_LABELS).flatMap(([field, label]) => {
    const value = record[field as keyof typeof RECORD_FIELD_LABELS];
    return value === null || value === '' ? [] : `${label}: ${value}`;
  });
  const {partitionLags, partitionProduceRates, snapshot} = record;
  if (!hasSubscription && (partitionLags ?? partitionProduceRates ?? snapshot) !== null) {
    lines.push(JSON.stringify({partitionLags, partitionProduceRates, snapshot}));
  }
  return [`Merged from the record "${record.groupId}".`, ...lines].join('\n');
}

function splitText(text: string): string[] {
  const parts: string[] = text.match(PART_PATTERN) ?? [];
  return parts.map((part, index) =>
    index === 0 ? part : `Continued, part ${index + 1} of ${parts.length}:\n${part}`,
  );
}

/** Entries with one `addedAt` are listed by descending id, so the ids count down through `texts`. */
export function createEvidence(
  texts: readonly Pick<Evidence, 'entityId' | 'text'>[],
  addedAt: string,
): Evidence[] {
  return texts
    .flatMap(({entityId, text}) => splitText(text).map(part => ({entityId, part})))
    .reverse()
    .map(({entityId, part}, index) => ({
      id: `merged-${String(index).padStart(9, '0')}`,
      entityType: 'group',
      entityId,
      text: part,
      sourceFile: null,
      addedAt,
      isPinned: true,
    }));
}

/** A migration has no clock, so its evidence gets the time of the workspace's last dated record. */
export function findLatestTimestamp({evidence, imports, decisions}: Version1Tables): string {
  return [
    ...evidence.map(entry => entry.addedAt),
    ...imports.map(record => record.importedAt),
    ...decisions.map(decision => decision.createdAt),
  ].reduce(
    (latest, timestamp) => (timestamp > latest ? timestamp : latest),
    new Date(0).toISOString(),
  );
}
