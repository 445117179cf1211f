import {sumBy} from '../sumBy';
import type {PartitionMove} from './types';

/** What one broker sends or receives during a batch. Kafka throttles each direction separately. */
export type Transfer = {
  bytes: number;
  /** Replication of new writes, which is never delayed but counts against the throttle. */
  liveBytesPerSecond: number;
};

export type DurationEstimate =
  | {kind: 'finishes'; totalSeconds: number; batchSeconds: number[]}
  /** New writes alone use up the throttle on some broker. */
  | {kind: 'mayNeverFinish'; liveBytesPerSecond: number};

export function listAddedBrokerIds({replicas, targetReplicas}: PartitionMove): number[] {
  return targetReplicas.filter(brokerId => !replicas.includes(brokerId));
}

/** Returns null if the size of a copied partition is unknown. */
export function sumCopiedBytes(moves: readonly PartitionMove[]): number | null {
  let copiedBytes = 0;
  for (const move of moves) {
    const copyCount = listAddedBrokerIds(move).length;
    if (copyCount > 0 && move.sizeBytes === null) {
      return null;
    }
    copiedBytes += copyCount * (move.sizeBytes ?? 0);
  }
  return copiedBytes;
}

/** Lists the brokers' transfers that include a copy. An unknown size or write rate counts as 0. */
export function listTransfers(batch: readonly PartitionMove[]): Transfer[] {
  const sent = new Map<number, Transfer>();
  const received = new Map<number, Transfer>();
  const copyingTransfers = new Set<Transfer>();

  function getTransfer(transfers: Map<number, Transfer>, brokerId: number): Transfer {
    const transfer = transfers.get(brokerId) ?? {bytes: 0, liveBytesPerSecond: 0};
    transfers.set(brokerId, transfer);
    return transfer;
  }

  for (const move of batch) {
    const writeRate = move.writeBytesPerSecond ?? 0;
    const leaderTransfer = getTransfer(sent, move.leaderId);
    leaderTransfer.liveBytesPerSecond += writeRate * (move.replicas.length - 1);
    for (const brokerId of listAddedBrokerIds(move)) {
      for (const transfer of [leaderTransfer, getTransfer(received, brokerId)]) {
        transfer.bytes += move.sizeBytes ?? 0;
        transfer.liveBytesPerSecond += writeRate;
        copyingTransfers.add(transfer);
      }
    }
  }
  return Array.from(copyingTransfers);
}

/** Returns the rate that a throttle must exceed. `batchTransfers` has one list for each batch. */
export function findMaxLiveRate(batchTransfers: readonly (readonly Transfer[])[]): number {
  return batchTransfers
    .flat()
    .reduce((max, transfer) => Math.max(max, transfer.liveBytesPerSecond), 0);
}

/** A batch lasts as long as its slowest transfer, and batches run one after another. */
export function estimateDuration(
  batchTransfers: readonly (readonly Transfer[])[],
  throttleBytesPerSecond: number,
): DurationEstimate {
  const liveBytesPerSecond = findMaxLiveRate(batchTransfers);
  if (liveBytesPerSecond >= throttleBytesPerSecond) {
    return {kind: 'mayNeverFinish', liveBytesPerSecond};
  }
  const batchSeconds = batchTransfers.map(transfers =>
    transfers.reduce(
      (max, transfer) =>
        Math.max(max, transfer.bytes / (throttleBytesPerSecond - transfer.liveBytesPerSecond)),
      0,
    ),
  );
  return {kind: 'finishes', totalSeconds: sumBy(batchSeconds, seconds => seconds), batchSeconds};
}
