import type {EntityType, GroupFields, TopicFields} from '../../../domain/schemas';
import {DURATION_UNITS, MESSAGE_COUNT_UNITS, MESSAGE_RATE_UNITS, THROUGHPUT_UNITS} from './units';
import type {Unit} from './units';

export type FieldName = keyof TopicFields | keyof GroupFields;

/** A record field that a spreadsheet column can supply. */
export type SpreadsheetField = {
  name: FieldName;
  label: string;
  valueType: 'text' | 'keyword' | 'integer' | 'decimal';
  /** The documented header. */
  header: string;
  /** Other headers, normalized and without a unit, in order of preference. */
  aliases: readonly string[];
  /** The first unit is the stored one. */
  units?: readonly Unit[];
  /** True when no unit is customary, so that a header without one is ambiguous. */
  requiresUnit?: boolean;
  /** True for a field that a complete file does not need. */
  isExtra?: boolean;
};

export function isNumericField({valueType}: SpreadsheetField): boolean {
  return valueType === 'integer' || valueType === 'decimal';
}

function splitWords(text: string): string[] {
  return text.split(/\s+/);
}

/** A table can name several owners, so the header that names the `entityType` comes first. */
function createOwnerField(entityType: EntityType): SpreadsheetField {
  return {
    name: 'owner',
    label: 'Owner',
    valueType: 'text',
    header: 'owner',
    aliases: splitWords(`${entityType}owner owner ownerteam owningteam ownedby owners team`),
  };
}

const NOTES_FIELD: SpreadsheetField = {
  name: 'notes',
  label: 'Notes',
  valueType: 'text',
  header: 'notes',
  aliases: splitWords('note comments comment description'),
  isExtra: true,
};

const TOPIC_FIELDS: readonly SpreadsheetField[] = [
  {
    name: 'name',
    label: 'Name',
    valueType: 'text',
    header: 'name',
    aliases: splitWords('topicname topic kafkatopic topics name'),
  },
  {
    name: 'partitions',
    label: 'Partitions',
    valueType: 'integer',
    header: 'partitions',
    aliases: splitWords(`partitioncount partitionscount numpartitions numberofpartitions
      noofpartitions ofpartitions currentpartitions partitionscurrent parts partitionen`),
  },
  {
    name: 'replicationFactor',
    label: 'Replication factor',
    valueType: 'integer',
    header: 'replication_factor',
    aliases: splitWords(`rf currentreplicationfactor currentrf replication replfactor repfactor
      replikationsfaktor replicacount replicas`),
  },
  {
    name: 'peakMBps',
    label: 'Peak throughput',
    valueType: 'decimal',
    header: 'peak_mbps',
    aliases: [
      ...splitWords('peak peakthroughput peakingress peakrate maxthroughput throughput'),
      '',
    ],
    units: THROUGHPUT_UNITS,
    requiresUnit: true,
  },
  {
    name: 'retentionHours',
    label: 'Retention',
    valueType: 'decimal',
    header: 'retention_hours',
    aliases: splitWords('retention retentiontime retentionperiod logretention'),
    units: DURATION_UNITS,
    requiresUnit: true,
  },
  createOwnerField('topic'),
  {
    name: 'proposedPartitions',
    label: 'Proposed partitions',
    valueType: 'integer',
    header: 'proposed_partitions',
    aliases: splitWords('proposedpartitioncount partitionsproposed'),
    isExtra: true,
  },
  {
    name: 'proposedReplicationFactor',
    label: 'Proposed replication',
    valueType: 'integer',
    header: 'proposed_replication_factor',
    aliases: splitWords('proposedrf proposedreplication'),
    isExtra: true,
  },
  {
    name: 'cleanupPolicy',
    label: 'Cleanup policy',
    valueType: 'keyword',
    header: 'cleanup_policy',
    aliases: [],
    isExtra: true,
  },
  {
    name: 'minInSyncReplicas',
    label: 'Min. in-sync replicas',
    valueType: 'integer',
    header: 'min_insync_replicas',
    aliases: ['minisr'],
    isExtra: true,
  },
  NOTES_FIELD,
];

const GROUP_FIELDS: readonly SpreadsheetField[] = [
  {
    name: 'groupId',
    label: 'Group id',
    valueType: 'text',
    header: 'group_id',
    aliases: splitWords('consumergroupid consumergroup consumergroupname groupname group name'),
  },
  {
    name: 'topicName',
    label: 'Topic',
    valueType: 'text',
    header: 'topic',
    aliases: splitWords('topicname kafkatopic consumedtopic sourcetopic'),
  },
  {
    name: 'consumers',
    label: 'Consumers',
    valueType: 'integer',
    header: 'consumers',
    aliases: splitWords(`consumercount numconsumers numberofconsumers noofconsumers ofconsumers
      currentconsumers members membercount instances`),
  },
  {
    name: 'perConsumerRate',
    label: 'Rate per consumer',
    valueType: 'decimal',
    header: 'per_consumer_rate',
    aliases: splitWords(`perconsumerrate rateperconsumer perconsumerthroughput
      throughputperconsumer msgspersperconsumer msgpersperconsumer msgspersecperconsumer
      msgpersecperconsumer perconsumer consumerrate`),
    units: MESSAGE_RATE_UNITS,
  },
  {
    name: 'produceRate',
    label: 'Produce rate',
    valueType: 'decimal',
    header: 'produce_rate',
    aliases: splitWords(`producerate producerrate productionrate incomingrate ingestrate produce
      incoming`),
    units: MESSAGE_RATE_UNITS,
  },
  {
    name: 'lag',
    label: 'Lag',
    valueType: 'integer',
    header: 'lag',
    aliases: splitWords('lag currentlag totallag consumerlag messagesbehind backlog'),
    units: MESSAGE_COUNT_UNITS,
  },
  createOwnerField('group'),
  {
    name: 'assignor',
    label: 'Assignor',
    valueType: 'keyword',
    header: 'assignor',
    aliases: [],
    isExtra: true,
  },
  {
    name: 'proposedConsumers',
    label: 'Proposed consumers',
    valueType: 'integer',
    header: 'proposed_consumers',
    aliases: ['proposedconsumercount'],
    isExtra: true,
  },
  {
    name: 'proposedPerConsumerRate',
    label: 'Proposed rate per consumer',
    valueType: 'decimal',
    header: 'proposed_per_consumer_rate',
    aliases: splitWords('proposedperconsumerrate proposedrateperconsumer'),
    units: MESSAGE_RATE_UNITS,
    isExtra: true,
  },
  {
    name: 'proposedProduceRate',
    label: 'Proposed produce rate',
    valueType: 'decimal',
    header: 'proposed_produce_rate',
    aliases: ['proposedproducerate'],
    units: MESSAGE_RATE_UNITS,
    isExtra: true,
  },
  NOTES_FIELD,
];

export const SPREADSHEET_FIELDS: Record<EntityType, readonly SpreadsheetField[]> = {
  topic: TOPIC_FIELDS,
  group: GROUP_FIELDS,
};

/** The field that identifies a record. */
export const KEY_FIELD_NAMES = {topic: 'name', group: 'groupId'} as const;
