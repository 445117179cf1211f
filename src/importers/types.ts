import type {
  AssumptionValues,
  GroupRowFields,
  GroupState,
  ImportKind,
  SnapshotPartition,
  TopicFields,
} from '../domain/schemas';
import type {ParsedClusterParts, ParsedPlacement} from './cluster/types';
import type {ParsedMetrics} from './formats/metrics/types';
import type {TopicConflict} from './topics/topicConflicts';

export type RowSource = {
  /** 1-based line in the input; for JSON and YAML, the 1-based position among the entries. */
  lineNumber: number;
  /** The input text that defined the record. It becomes the record's evidence. */
  sourceText: string;
  /** A user-visible problem of a row that is still imported. */
  warning?: string;
};

/**
 * An absent field has no column in the input. A null field has a column but no value. Neither
 * overwrites a stored value in a merge.
 */
type ImportedFields<Fields> = {[Key in keyof Fields]?: Fields[Key] | null};

export type ParsedTopic = RowSource &
  ImportedFields<TopicFields> & {name: string; placement?: ParsedPlacement};

/** One observation of one group on one topic. */
export type ParsedSnapshot = {
  /** ISO 8601 in UTC; null when the input has no timestamp, or its time zone is unknown. */
  capturedAt: string | null;
  /** The cluster that the input names, if any. */
  clusterName?: string | null;
  /** Sorted by partition number. */
  partitions: SnapshotPartition[];
};

export type ParsedGroup = RowSource &
  ImportedFields<Omit<GroupRowFields, 'groupId'>> & {
    /** Null when the tool output does not name the group, so the user must supply it. */
    groupId: string | null;
    topicName: string;
    // The remaining fields come only from tool output.
    groupState?: GroupState;
    totalMemberCount?: number | null;
    consumeRate?: number | null;
    snapshot?: ParsedSnapshot;
    previousSnapshot?: ParsedSnapshot;
    /** Those before `previousSnapshot`, oldest first. They show how long a stall has lasted. */
    olderSnapshots?: ParsedSnapshot[];
    /** Time between the two snapshots. Timestamps without a time zone also determine it. */
    intervalSeconds?: number | null;
  };

export type RowError = RowSource & {
  entityType: 'topic' | 'group';
  /** The topic name or Kafka's group id, when the row has one. */
  name: string | null;
  /** User-visible cause. */
  message: string;
  /** The field that failed, when one did. */
  field?: string;
  /** The row's unvalidated values by field, for the preview. */
  values?: Readonly<Record<string, unknown>>;
};

/** The retention of topics without their own setting. Null is unknown. */
export type BrokerDefaults = {retentionHours: number | null; retentionBytes: number | null};

/** The records that one format's parser extracts, before validation against the schemas. */
export type ParsedRecords = ParsedClusterParts & {
  kind: ImportKind;
  topics: ParsedTopic[];
  /** Names with conflicting descriptions. `resolveTopicConflicts` moves them to `topics`. */
  topicConflicts?: TopicConflict[];
  groups: ParsedGroup[];
  assumptions?: Partial<AssumptionValues>;
  brokerDefaults?: BrokerDefaults;
  metrics?: ParsedMetrics;
  /** Time between two snapshots. Absent with one snapshot; null without timestamps. */
  intervalSeconds?: number | null;
  rowErrors: RowError[];
  /** Names of the rows that were left out, such as totals. Replace keeps these records. */
  skippedNames?: string[];
  /** User-visible notes that do not prevent a row from being imported. */
  warnings: string[];
};
