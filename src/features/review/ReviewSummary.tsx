import HardDrive from 'lucide-react-native/icons/hard-drive';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {isStreamsTopic} from '../../domain/capacity/bulkProposal';
import {isInternalTopic} from '../../domain/capacity/capacity';
import type {Alert} from '../../domain/findings/alerts';
import type {FindingCounts, TopicFinding} from '../../domain/findings/findings';
import {findDiskFullAlert} from '../../presentation/cluster/diskText';
import {describeAssumptions} from '../../presentation/findings/findingText';
import {
  describeAttentionCount,
  describeClearReview,
  formatSegments,
  listSummarySegments,
} from '../../presentation/findings/summaryText';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {ShareBar} from '../../records/risk';
import type {WorkspaceQueries} from '../../store/types';
import {useClusterAnalysis} from '../../store/useClusterAnalysis';
import {LinkButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText, MutedText, Text} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Card, CardList} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {ListRow} from '../../ui/layout/ListRow';
import {SPACING} from '../../ui/theme';
import {ClusterRow} from './ClusterRow';
import {MissingDataRow} from './MissingDataRow';
import {SummaryAlertRow} from './SummaryAlertRow';
import {UrgentAlertList} from './UrgentAlertList';

function needsProposal({topic, risk}: TopicFinding): boolean {
  const lacksPartitions =
    risk.factors.includes('tooFewPartitions') && topic.proposedPartitions === null;
  const lacksReplicas =
    risk.factors.includes('lowReplication') && topic.proposedReplicationFactor === null;
  return (
    (lacksPartitions || lacksReplicas) &&
    !isInternalTopic(topic.name) &&
    !isStreamsTopic(topic.name)
  );
}

/** Makes a list that is joined with " · " wrap only between its items. */
function preventBreaksInItems(text: string): string {
  return text
    .split(' · ')
    .map(item => item.replace(/ /g, '\u00a0'))
    .join(' · ');
}

function AttentionCount({
  counts,
  recordCount,
  hasClusterAlert,
}: {
  counts: FindingCounts;
  recordCount: number;
  hasClusterAlert: boolean;
}): ReactNode {
  const segments = listSummarySegments(counts);
  const countText = formatNumber(counts.attentionCount);
  const totalText = describeAttentionCount(counts, recordCount);
  const isClear = counts.attentionCount === 0 && !hasClusterAlert;
  return (
    <Column gap="sm" style={styles.summary}>
      {isClear ? (
        <Text variant="title" color={counts.missingDataCount === 0 ? 'low' : 'default'}>
          {describeClearReview(counts)}
        </Text>
      ) : (
        <Row
          accessible
          aria-label={`${countText} ${totalText}`}
          role="group"
          align="baseline"
          gap="sm"
        >
          <Text variant="display" isCompact style={styles.count}>
            {countText}
          </Text>
          <Text color="muted" isCompact isFlexible>
            {totalText.replace(/ · .*/, preventBreaksInItems)}
          </Text>
        </Row>
      )}
      <ShareBar segments={segments} />
      <CaptionText aria-hidden>
        {preventBreaksInItems(
          formatSegments(segments.filter(segment => isClear || segment.needsAttention)),
        )}
      </CaptionText>
    </Column>
  );
}

type ReviewSummaryProps = {queries: WorkspaceQueries; onSelectAlert: (alert: Alert) => void};

export function ReviewSummary({queries, onSelectAlert}: ReviewSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const counts = queries.getFindingCounts();
  const findings = queries.listReviewFindings();
  const undersizedCount = useMemo(
    () => queries.listTopicFindings().filter(needsProposal).length,
    [queries],
  );
  const now = useCurrentTime();
  const clusterState = useClusterAnalysis({isEnabled: queries.getCluster() !== undefined});
  const analysis = clusterState.status === 'loaded' ? clusterState.analysis : null;
  const diskAlert = analysis && findDiskFullAlert(analysis, now);
  const actionRows = [
    undersizedCount > 0 && (
      <ListRow
        key="proposal"
        icon={WandSparkles}
        title="Propose capacity"
        description={`${formatCount(undersizedCount, 'topic needs', 'topics need')} more`}
        onPress={() => navigation.navigate('BulkProposal')}
      />
    ),
    counts.missingDataCount > 0 && <MissingDataRow key="missingData" findings={findings} />,
    <ClusterRow key="cluster" cluster={queries.getCluster()} analysis={analysis} />,
  ];

  return (
    <>
      <Column gap="sm">
        <Card>
          <AttentionCount
            counts={counts}
            recordCount={findings.length}
            hasClusterAlert={diskAlert !== null}
          />
          <UrgentAlertList findings={findings} onSelectAlert={onSelectAlert} />
          {diskAlert && (
            <SummaryAlertRow
              icon={HardDrive}
              title={diskAlert.title}
              description={diskAlert.message}
              onPress={() => navigation.navigate('Cluster')}
            />
          )}
        </Card>
        <CardList>{actionRows}</CardList>
      </Column>
      <Row gap="sm" style={styles.assumptions}>
        <Icon icon={SlidersHorizontal} size={16} />
        <MutedText isCompact isFlexible style={styles.assumptionsText}>
          {preventBreaksInItems(describeAssumptions(queries.getAssumptions()))}
        </MutedText>
        <LinkButton
          label="Edit"
          accessibilityLabel="Edit assumptions"
          onPress={() => navigation.navigate('Assumptions')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: SPACING.lg, paddingVertical: 14},
  count: {flexShrink: 0},
  assumptions: {paddingHorizontal: SPACING.xs, paddingVertical: 2},
  assumptionsText: {paddingVertical: SPACING.sm},
});
