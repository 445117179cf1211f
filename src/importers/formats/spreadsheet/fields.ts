import type {EntityType, GroupRowFields, TopicFields} from '../../../domain/schemas';
import {
  DURATION_UNITS,
  MESSAGE_COUNT_UNITS,
  MESSAGE_RATE_UNITS,
  SIZE_UNITS,
  THROUGHPUT_UNITS,
} from './units';
import type {Unit} from './units';

export type FieldName = keyof TopicFields | keyof GroupRowFields;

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
  /** A new record needs it, so text that is not a valid value is a row error. */
  isRequired?: boolean;
  /** True when -1 and "unlimited" mean no limit. */
  canBeUnlimited?: boolean;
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
    isRequired: true,
  },
  {
    name: 'partitions',
    label: 'Partitions',
    valueType: 'integer',
    header: 'partitions',
    aliases: splitWords(`partitioncount partitionscount numpartitions numberofpartitions
      noofpartitions ofpartitions currentpartitions partitionscurrent parts partitionen`),
    isRequired: true,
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
    canBeUnlimited: true,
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
    name: 'retentionBytes',
    label: 'Size limit per partition',
    valueType: 'decimal',
    header: 'retention_bytes',
    aliases: splitWords('sizelimitperpartition retentionsizeperpartition retentionsize'),
    units: SIZE_UNITS,
    requiresUnit: true,
    canBeUnlimited: true,
    isExtra: true,
  },
  {
    name: 'messageSizeBytes',
    label: 'Message size',
    valueType: 'decimal',
    header: 'message_size_bytes',
    aliases: splitWords(`messagesize avgmessagesize averagemessagesize meanmessagesize msgsize
      avgmsgsize recordsize avgrecordsize averagerecordsize eventsize avgeventsize`),
    units: SIZE_UNITS,
    requiresUnit: true,
    isExtra: true,
  },
  {
    name: 'cleanupPolicy',
    label: 'Cleanup policy',
    valueType: 'keyword',
    header: 'cleanup_policy',
    aliases: ['cleanup'],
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

/** These name the group in a table of groups, but a producer or an owner in a table of topics. */
export const APPLICATION_HEADERS = splitWords('applicationid application app service consumer');

const GROUP_FIELDS: readonly SpreadsheetField[] = [
  {
    name: 'groupId',
    label: 'Group id',
    valueType: 'text',
    header: 'group_id',
    aliases: [
      ...splitWords('consumergroupid consumergroup consumergroupname groupname group name'),
      ...APPLICATION_HEADERS,
    ],
    isRequired: true,
  },
  {
    name: 'topicName',
    label: 'Topic',
    valueType: 'text',
    header: 'topic',
    aliases: splitWords('topicname kafkatopic consumedtopic sourcetopic topics'),
    isRequired: true,
  },
  {
    name: 'consumers',
    label: 'Consumers',
    valueType: 'integer',
    header: 'consumers',
    aliases: splitWords(`consumercount numconsumers numberofconsumers noofconsumers ofconsumers
      currentconsumers members membercount instances pods`),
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
