import Server from 'lucide-react-native/icons/server';
import Timer from 'lucide-react-native/icons/timer';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import type {DiskStatus} from '../../domain/cluster/diskStatus';
import {listRetentionReliefs} from '../../domain/cluster/retentionRelief';
import type {RetentionRelief} from '../../domain/cluster/retentionRelief';
import {formatRetentionPeriod, getBrokerName} from '../../presentation/cluster/clusterFormatting';
import {describeRelief} from '../../presentation/cluster/retentionText';
import {useWorkspaceQueries} from '../../store/hooks';
import {Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {CardList} from '../../ui/layout/Card';
import {ListRow, RowContent} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {MoveReliefRow} from './moves/MoveReliefRow';

type ReliefSectionProps = {
  analysis: ClusterAnalysis;
  status: DiskStatus;
  onShowGrowth?: () => void;
};

function RetentionReliefRow({relief}: {relief: RetentionRelief}): ReactNode {
  const navigation = useAppNavigation();
  const {topic, retentionHours} = relief;
  const periodText = formatRetentionPeriod(retentionHours);
  const description = describeRelief(relief);
  return (
    <Touchable
      aria-label={`Keep ${topic.name} ${periodText}`}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Retention', {recordId: topic.id, retentionHours})}
    >
      <RowContent
        icon={Timer}
        title={`Keep ${periodText}`}
        entityName={topic.name}
        description={description}
        trailing={
          <Text variant="secondaryStrong" color="accent" isCompact>
            Try
          </Text>
        }
      />
    </Touchable>
  );
}

/** What frees space on the disk of `status`, if that disk is a problem. */
export function ReliefSection({analysis, status, onShowGrowth}: ReliefSectionProps): ReactNode {
  const queries = useWorkspaceQueries();
  const load = 'load' in status && status.kind !== 'withinLimit' ? status.load : null;
  const reliefs = useMemo(
    () => (load === null ? [] : listRetentionReliefs(analysis, load, queries)),
    [analysis, load, queries],
  );
  if (load === null) {
    return null;
  }
  return (
    <Section
      title={`Ways to relieve ${getBrokerName(load.broker, analysis.model.cluster).toLowerCase()}`}
    >
      <CardList>
        {!hasTypedCountsOnly(analysis.model.cluster) && <MoveReliefRow brokerId={load.broker.id} />}
        {reliefs.map(relief => (
          <RetentionReliefRow key={relief.topic.id} relief={relief} />
        ))}
        {onShowGrowth && (
          <ListRow
            icon={Server}
            title="Add brokers or disk"
            description="See how many the data needs"
            onPress={onShowGrowth}
          />
        )}
      </CardList>
    </Section>
  );
}
