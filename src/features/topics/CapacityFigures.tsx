import type {ReactNode} from 'react';
import {
  applyProposedValues,
  calculateDiskBytes,
  calculateHeadroom,
} from '../../domain/capacity/capacity';
import type {Assumptions, Cluster, Topic} from '../../domain/schemas';
import {formatBytes, formatPercent, UNKNOWN_VALUE_TEXT} from '../../presentation/formatting';
import {DerivedValueRow} from '../../ui/forms/DerivedValueRow';
import {ProposalSection} from '../../ui/forms/ProposalSection';
import {CardList} from '../../ui/layout/Card';

export function CapacityFigures({
  topic,
  assumptions,
  cluster,
}: {
  topic: Topic;
  assumptions: Assumptions;
  cluster: Cluster | undefined;
}): ReactNode {
  function formatHeadroom(partitionCount: number): string {
    const headroom = calculateHeadroom(topic.peakMBps, partitionCount, assumptions);
    return headroom === null ? UNKNOWN_VALUE_TEXT : formatPercent(headroom);
  }

  function formatDisk(scenario: Topic): string {
    const byteCount = calculateDiskBytes(
      scenario,
      scenario.replicationFactor,
      assumptions,
      cluster,
    );
    return byteCount === null ? UNKNOWN_VALUE_TEXT : formatBytes(byteCount);
  }

  return (
    topic.peakMBps !== null && (
      <ProposalSection title="Result">
        <CardList>
          <DerivedValueRow
            label="Headroom"
            currentText={formatHeadroom(topic.partitions)}
            proposedText={formatHeadroom(topic.proposedPartitions ?? topic.partitions)}
          />
          <DerivedValueRow
            label="Disk at peak"
            currentText={formatDisk(topic)}
            proposedText={formatDisk(applyProposedValues(topic))}
          />
        </CardList>
      </ProposalSection>
    )
  );
}
