import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {isInternalTopic} from '../../domain/capacity/capacity';
import type {TopicFinding} from '../../domain/findings/findings';
import {RISK_BANDS} from '../../domain/findings/risk';
import {describeAssumptions} from '../../presentation/findings/findingText';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {RiskBar} from '../../records/risk';
import type {WorkspaceQueries} from '../../store/types';
import {LinkButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {CardList} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {ListRow} from '../../ui/layout/ListRow';
import {SPACING, useColors} from '../../ui/theme';

function needsProposal({topic, risk}: TopicFinding): boolean {
  const lacksPartitions =
    risk.factors.includes('tooFewPartitions') && topic.proposedPartitions === null;
  const lacksReplicas =
    risk.factors.includes('lowReplication') && topic.proposedReplicationFactor === null;
  return (lacksPartitions || lacksReplicas) && !isInternalTopic(topic.name);
}

/** Makes a list that is joined with " · " wrap only between its items. */
function preventBreaksInItems(text: string): string {
  return text
    .split(' · ')
    .map(item => item.replace(/ /g, '\u00a0'))
    .join(' · ');
}

export function ReviewSummary({queries}: {queries: WorkspaceQueries}): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const {attentionCount, bandCounts} = queries.getFindingCounts();
  const recordCount = queries.listReviewFindings().length;
  const countText = formatNumber(attentionCount);
  const totalText = `of ${formatNumber(recordCount)} ${attentionCount === 1 ? 'needs' : 'need'} attention`;
  const canProposeCapacity = useMemo(
    () => queries.listTopicFindings().some(needsProposal),
    [queries],
  );

  return (
    <>
      <CardList>
        <Column gap="md" style={styles.summary}>
          {attentionCount === 0 ? (
            <Column gap="xs">
              <Text variant="title" color="low">
                Nothing needs attention
              </Text>
              <Text color="muted">{`${formatCount(recordCount, 'record')} at low risk, no alerts`}</Text>
            </Column>
          ) : (
            <Row
              accessible
              aria-label={`${countText} ${totalText}`}
              role="group"
              align="baseline"
              isWrapping
              style={styles.count}
            >
              <Text variant="display" isCompact>
                {countText}
              </Text>
              <Text color="muted" isCompact>
                {totalText}
              </Text>
            </Row>
          )}
          <RiskBar bandCounts={bandCounts} />
          <Row aria-hidden justify="space-between" gap="xs" isWrapping>
            {RISK_BANDS.map(band => (
              <Row key={band} gap="xs">
                <View style={[styles.legendDot, {backgroundColor: colors.tones[band].fill}]} />
                <Text variant="caption" color="muted">
                  <Text variant="captionStrong">{formatNumber(bandCounts[band])}</Text> {band}
                </Text>
              </Row>
            ))}
          </Row>
        </Column>
        {canProposeCapacity && (
          <ListRow
            icon={WandSparkles}
            color="accent"
            title="Propose capacity"
            onPress={() => navigation.navigate('BulkProposal')}
          />
        )}
      </CardList>
      <Row gap="sm" style={styles.assumptions}>
        <Icon icon={SlidersHorizontal} size={16} />
        <Text variant="secondary" color="muted" isCompact isFlexible style={styles.assumptionsText}>
          {preventBreaksInItems(describeAssumptions(queries.getAssumptions()))}
        </Text>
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
  count: {columnGap: SPACING.sm},
  legendDot: {width: 8, height: 8, borderRadius: 4},
  assumptions: {paddingHorizontal: SPACING.xs, paddingVertical: 2},
  assumptionsText: {paddingVertical: SPACING.sm},
});
