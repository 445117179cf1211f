import type {ImportKind} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {formatCount} from '../../../presentation/formatting';
import {createClusterRecords, isByteCount, isPartitionNumber} from '../../cluster/clusterParts';
import type {ParsedReplica} from '../../cluster/types';
import {assertPartitionCount} from '../../importLimits';
import type {ParsedRecords} from '../../types';

/** Redpanda reports its object storage as a log directory. */
const REMOTE_DIRECTORY_PREFIX = 'remote://';

/** Converts the limit on partitions to one on replicas. */
const MAX_REPLICAS_PER_PARTITION = 4;

type UncheckedReplica = Pick<ParsedReplica, 'topicName' | 'brokerId'> & {
  partition: unknown;
  sizeBytes: unknown;
};

function isValidReplica(replica: UncheckedReplica): replica is ParsedReplica {
  return (
    replica.topicName !== '' &&
    isPartitionNumber(replica.partition) &&
    isByteCount(replica.sizeBytes)
  );
}

/** Collects the brokers and replica sizes of one listing of log directories. */
export class ReplicaCollector {
  private readonly brokerIds = new Set<number>();
  private readonly replicas: ParsedReplica[] = [];
  private readonly warnings: string[] = [];
  private unreadableCount = 0;

  addBroker(brokerId: number): void {
    this.brokerIds.add(brokerId);
  }

  addReplica(directory: string, replica: UncheckedReplica): void {
    if (directory.startsWith(REMOTE_DIRECTORY_PREFIX)) {
      return;
    }
    if (isValidReplica(replica)) {
      this.replicas.push(replica);
      assertPartitionCount(this.replicas.length / MAX_REPLICAS_PER_PARTITION);
    } else {
      this.addUnreadableEntry();
    }
  }

  addUnreadableEntry(): void {
    this.unreadableCount += 1;
  }

  addDirectoryError(brokerId: number, directory: string): void {
    this.addWarning(
      `Broker ${brokerId} reports an error for ${truncateText(directory, 80)}, so the sizes in that directory are missing.`,
    );
  }

  addWarning(warning: string): void {
    this.warnings.push(warning);
  }

  buildRecords(kind: ImportKind): ParsedRecords {
    const unreadableWarnings =
      this.unreadableCount > 0
        ? [
            `Left out ${formatCount(this.unreadableCount, 'replica size')} that may be cut off or damaged.`,
          ]
        : [];
    const warnings = this.warnings.concat(unreadableWarnings);
    const lacksSizes = warnings.length > 0;
    const brokers = Array.from(this.brokerIds, id => ({id, isMeasured: true, lacksSizes}));
    return createClusterRecords(kind, {brokers, replicas: this.replicas}, warnings);
  }
}
