import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateId} from '../../../presentation/plateIds';
import {CAPACITY_PLATES} from './capacity';
import {CONSUMER_GROUP_PLATES} from './consumerGroups';
import {LAG_PLATES} from './lag';
import {OPERATIONS_PLATES} from './operations';
import {PARTITION_PLATES} from './partitions';
import {REBALANCE_PLATES} from './rebalances';
import {REPLICATION_PLATES} from './replication';
import {STORAGE_PLATES} from './storage';
import type {PlateSource, ReferencePlate} from './types';

export type {PlateKey, ReferencePlate} from './types';

/** The Apache Kafka release whose defaults and commands the plates describe. */
export const KAFKA_VERSION = '4.4';

export const PARAGRAPH_SEPARATOR = '\n\n';

function unwrapParagraphs(wrappedText: string): string {
  return wrappedText
    .split(PARAGRAPH_SEPARATOR)
    .map(paragraph => paragraph.trim().replace(/\n +/g, ' '))
    .join(PARAGRAPH_SEPARATOR);
}

function createPlates(category: string, sources: PlateSource[]): ReferencePlate[] {
  return sources.map(({key, body, ...fields}) => ({
    ...fields,
    id: PLATE_IDS[key],
    category,
    body: unwrapParagraphs(body),
    imageAsset: key,
  }));
}

/** In id order. */
export const PLATES: readonly ReferencePlate[] = [
  ...createPlates('Partitions and keys', PARTITION_PLATES),
  ...createPlates('Capacity', CAPACITY_PLATES),
  ...createPlates('Replication', REPLICATION_PLATES),
  ...createPlates('Consumer groups', CONSUMER_GROUP_PLATES),
  ...createPlates('Rebalances', REBALANCE_PLATES),
  ...createPlates('Lag and recovery', LAG_PLATES),
  ...createPlates('Storage and delivery', STORAGE_PLATES),
  ...createPlates('Operations', OPERATIONS_PLATES),
];

export function getPlate(plateId: PlateId): ReferencePlate {
  const plate = PLATES.find(({id}) => id === plateId);
  if (plate === undefined) {
    throw new Error(`getPlate found no plate: plateId=${plateId}`);
  }
  return plate;
}
