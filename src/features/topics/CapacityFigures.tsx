import type {ReactNode} from 'react';
import {
  applyProposedValues,
  calculateDiskBytes,
  calculateHeadroom,
} from '../../domain/capacity/capacity';
import {getMeanFactor} from '../../domain/cluster/health';
import type {Assumptions, Cluster, Topic} from '../../domain/schemas';
import {formatBytes, formatPercent, UNKNOWN_VALUE_TEXT} from '../../presentation/formatting';
import {DerivedValueRow} from '../../ui/forms/DerivedValueRow';

type FigureRowProps = {topic: Topic; assumptions: Assumptions};

export function HeadroomRow({topic, assumptions}: FigureRowProps): ReactNode {
  function formatHeadroom(partitionCount: number): string {
    const headroom = calculateHeadroom(topic.peakMBps, partitionCount, assumptions);
    return headroom === null ? UNKNOWN_VALUE_TEXT : formatPercent(headroom);
  }

  return (
    <DerivedValueRow
      label="Headroom"
      currentText={formatHeadroom(topic.partitions)}
      proposedText={formatHeadroom(topic.proposedPartitions ?? topic.partitions)}
    />
  );
}

export function DiskRow({
  topic,
  assumptions,
  cluster,
}: FigureRowProps & {cluster: Cluster | undefined}): ReactNode {
  function formatDisk(scenario: Topic): string {
    const byteCount = calculateDiskBytes(scenario, getMeanFactor(scenario), assumptions, cluster);
    return byteCount === null ? UNKNOWN_VALUE_TEXT : formatBytes(byteCount);
  }

  return (
    <DerivedValueRow
      label="Disk at peak"
      currentText={formatDisk(topic)}
      proposedText={formatDisk(applyProposedValues(topic))}
    />
  );
}
