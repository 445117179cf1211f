import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {BulkProposal} from '../../domain/capacity/bulkProposal';
import type {AssumptionValues} from '../../domain/schemas';
import {formatCount, formatNumber, formatPercent} from '../../presentation/formatting';
import {PLATE_IDS} from '../../presentation/plateIds';
import {Text} from '../../ui/controls/Text';
import {PlateBanner} from '../../ui/layout/Banner';
import {CardList} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {CheckboxRow, ListRow} from '../../ui/layout/ListRow';
import {SPACING} from '../../ui/theme';
import {describeSkippedTopics} from './proposalText';

type ProposalSummaryProps = BulkProposal & {
  assumptions: AssumptionValues;
  logsDecisions: boolean;
  onLogsDecisionsChange: (logsDecisions: boolean) => void;
};

export function ProposalSummary({
  proposals,
  skippedCounts,
  assumptions,
  logsDecisions,
  onLogsDecisionsChange,
}: ProposalSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const {perPartitionMBps, targetUtilization, minReplication, growthPercent} = assumptions;
  const skippedText = describeSkippedTopics(skippedCounts);
  return (
    <>
      <CardList>
        <Column gap="xs" style={styles.verdict}>
          <Text role="heading" variant="title">
            {formatCount(proposals.length, 'topic needs capacity', 'topics need capacity')}
          </Text>
          <Text variant="secondary" color="muted">
            Sized for {formatPercent(targetUtilization)} of {formatNumber(perPartitionMBps)} MB/s
            per partition and {formatCount(minReplication, 'replica')}.
          </Text>
          {skippedText !== null && (
            <Text variant="secondary" color="muted">
              {skippedText}
            </Text>
          )}
        </Column>
        <ListRow
          title={`Assumed growth: ${formatNumber(growthPercent)}%`}
          trailing={
            <Text variant="secondaryStrong" color="accent">
              Edit
            </Text>
          }
          onPress={() => navigation.navigate('Assumptions')}
        />
        <CheckboxRow
          title="Log a decision for each topic"
          isChecked={logsDecisions}
          onChange={onLogsDecisionsChange}
        />
      </CardList>
      {proposals.some(proposal => proposal.partitions !== null) && (
        <PlateBanner
          tone="accent"
          icon={KeyRound}
          title="Adding partitions moves keys"
          message="This can break per-key order."
          plateId={PLATE_IDS.addingPartitions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({verdict: {padding: SPACING.lg}});
