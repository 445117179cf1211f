import type {Assignor, GroupState, SnapshotPartition} from '../../domain/schemas';
import type {SourceTimestamp} from '../text/parseTimestamp';

/** What one run of a tool says about one group as a whole. */
export type Capture = {
  groupId: string | null;
  /** The table's header, for evidence. */
  headerText: string;
  /** The cluster that the command or a label names. */
  clusterName: string | null;
  /** The number of timestamps that precede the capture in the input. */
  timestampCount: number;
  reportedState: GroupState;
  reportedMemberCount: number | null;
  reportedLag: number | null;
  /** The members in the table, on any topic. CLI versions before 1.1 also list idle ones. */
  memberIds: Set<string>;
  assignor: Assignor | null;
  /** True when a row was too damaged to read, so a member can be missing. */
  hasUnreadRow: boolean;
};

export type PartitionRow = {
  capture: Capture;
  lineText: string;
  lineNumber: number;
  values: SnapshotPartition;
  /** How much of the row was readable. */
  completeness: 'complete' | 'withoutMember' | 'partitionOnly';
};

/** The rows of one group on one topic at one time. */
export type RowSnapshot = {
  capture: Capture;
  /** One for each partition, in input order. */
  rows: PartitionRow[];
  highestPartition: number;
  /** Null until a lookup needs it. */
  rowsByPartition: Map<number, PartitionRow> | null;
};

/** All snapshots of one group on one topic, in input order. */
export type SnapshotSeries = {topicName: string; snapshots: RowSnapshot[]};

export type TimedSnapshot = {
  capture: Capture;
  timestamp: SourceTimestamp | null;
  /** In input order. */
  rows: PartitionRow[];
};
