import type {AcceptedPlan} from '../../../domain/reassignment/acceptedPlans';
import {
  estimateDuration,
  listTransfers,
  sumCopiedBytes,
} from '../../../domain/reassignment/duration';
import {getEffectiveThrottle} from '../../../domain/reassignment/throttle';
import type {PartitionMove} from '../../../domain/reassignment/types';
import type {BatchStatus, Cluster} from '../../../domain/schemas';
import {formatSize} from '../../../presentation/cluster/clusterFormatting';
import {formatCount, formatDuration} from '../../../presentation/formatting';
import {buildParagraph, buildText} from '../blocks';
import type {RichText, RunbookBlock, RunbookFile} from '../types';

export type RunbookBatch = {
  /** From 1. */
  number: number;
  moves: readonly PartitionMove[];
  status: BatchStatus;
  /** "Batch 2 of 6: 50 partitions, 1.2 TB, about 40 min." */
  heading: RichText;
  file: RunbookFile;
  /** The replicas before the batch. */
  rollbackFile: RunbookFile;
};

/** Writes the format of `--reassignment-json-file`, with one partition a line. */
function createAssignmentFile(
  fileName: string,
  moves: readonly PartitionMove[],
  replicaKey: 'replicas' | 'targetReplicas',
): RunbookFile {
  const entries = moves.map(move =>
    JSON.stringify({topic: move.topic, partition: move.partition, replicas: move[replicaKey]}),
  );
  return {
    fileName,
    mimeType: 'application/json',
    content: `{"version":1,"partitions":[\n${entries.join(',\n')}\n]}\n`,
  };
}

function describeBatchCost(moves: readonly PartitionMove[], bytesPerSecond: number): string {
  const copiedBytes = sumCopiedBytes(moves);
  const duration = estimateDuration([listTransfers(moves)], bytesPerSecond);
  const parts = [formatCount(moves.length, 'partition')];
  if (copiedBytes !== null) {
    parts.push(formatSize(copiedBytes));
  }
  if (copiedBytes && duration.kind === 'finishes') {
    const hasRates = moves.every(move => move.writeBytesPerSecond !== null);
    parts.push(`${hasRates ? 'about' : 'at least'} ${formatDuration(duration.totalSeconds)}`);
  }
  return parts.join(', ');
}

/** The files are named like `move-01.json`, where "move" is `filePrefix`. */
export function listRunbookBatches(
  {plan, batchStatuses, throttleMBps}: AcceptedPlan,
  filePrefix: string,
  cluster: Cluster,
): RunbookBatch[] {
  const batchCount = plan.batches.length;
  const digitCount = Math.max(2, String(batchCount).length);
  const bytesPerSecond = getEffectiveThrottle(cluster, throttleMBps);
  return plan.batches.map((moves, index) => {
    const number = index + 1;
    const baseName = `${filePrefix}-${String(number).padStart(digitCount, '0')}`;
    return {
      number,
      moves,
      status: batchStatuses[index] ?? 'pending',
      heading: buildText`Batch ${number} of ${batchCount}: ${describeBatchCost(moves, bytesPerSecond)}.`,
      file: createAssignmentFile(`${baseName}.json`, moves, 'targetReplicas'),
      rollbackFile: createAssignmentFile(`${baseName}-rollback.json`, moves, 'replicas'),
    };
  });
}

export function listFileBlocks({file, rollbackFile}: RunbookBatch): RunbookBlock[] {
  return [
    {kind: 'file', file},
    {kind: 'file', file: rollbackFile},
  ];
}

/** A finished batch is not executed again, and keeps its files for a rollback. */
export function listDoneBatchBlocks(batch: RunbookBatch): RunbookBlock[] {
  return [
    buildParagraph`Batch ${batch.number} is done, as of the latest import.`,
    ...listFileBlocks(batch),
  ];
}
