import HardDrive from 'lucide-react-native/icons/hard-drive';
import Network from 'lucide-react-native/icons/network';
import Server from 'lucide-react-native/icons/server';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {listRacks} from '../../../domain/cluster/brokers';
import {UNLIMITED_RETENTION} from '../../../domain/schemas';
import type {Broker} from '../../../domain/schemas';
import type {BrokerDefaults} from '../../../importers/types';
import {formatRetentionPeriod} from '../../../presentation/cluster/clusterFormatting';
import {describeHealthProblem} from '../../../presentation/cluster/healthText';
import {formatBytes, formatCount, formatNumber} from '../../../presentation/formatting';
import {Banner} from '../../../ui/layout/Banner';
import {CardList} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {RowContent} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import type {PreviewSectionProps} from './PreviewSectionProps';

function describeBrokers(brokers: readonly Broker[]): string {
  const rackCount = listRacks(brokers).length;
  const fencedCount = brokers.filter(broker => broker.isFenced).length;
  const racksText = rackCount === 0 ? 'No racks known' : formatCount(rackCount, 'rack');
  return fencedCount === 0 ? racksText : `${racksText} · ${formatNumber(fencedCount)} not running`;
}

function describeDefaults({retentionHours, retentionBytes}: BrokerDefaults): string {
  const timeText =
    retentionHours === null ? 'Time not given' : formatRetentionPeriod(retentionHours);
  return retentionBytes === null || retentionBytes === UNLIMITED_RETENTION
    ? timeText
    : `${timeText} · ${formatBytes(retentionBytes)} per partition`;
}

export function ClusterSection({plan, parsed: {brokerDefaults}}: PreviewSectionProps): ReactNode {
  const {cluster} = plan.parts;
  if (cluster === undefined) {
    return null;
  }
  const {brokers, placedTopicCount, measuredTopicCount, measuredBytes, healthProblems} = cluster;
  return (
    <Section title="Cluster">
      <Column gap="sm">
        <CardList>
          {brokers.length > 0 && (
            <RowContent
              icon={Server}
              title={formatCount(brokers.length, 'broker')}
              description={describeBrokers(brokers)}
            />
          )}
          {placedTopicCount > 0 && (
            <RowContent
              icon={Network}
              title="Placement"
              description={`The replicas of ${formatCount(placedTopicCount, 'topic')}`}
            />
          )}
          {measuredTopicCount > 0 && (
            <RowContent
              icon={HardDrive}
              title={`${formatBytes(measuredBytes)} on disk`}
              description={`The sizes of ${formatCount(measuredTopicCount, 'topic')}`}
            />
          )}
          {brokerDefaults && (
            <RowContent
              icon={Timer}
              title="Default retention"
              description={describeDefaults(brokerDefaults)}
            />
          )}
        </CardList>
        {healthProblems.map(problem => (
          <Banner key={problem.measure} {...describeHealthProblem(problem)} />
        ))}
      </Column>
    </Section>
  );
}
