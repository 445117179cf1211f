import Gavel from 'lucide-react-native/icons/gavel';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {AssumptionValues} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {formatCount, formatNumber, formatPercent} from '../../presentation/formatting';
import {PLATE_IDS} from '../../presentation/plateIds';
import {MutedText, Text} from '../../ui/controls/Text';
import {Banner, PlateBanner} from '../../ui/layout/Banner';
import {CardList} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {CheckboxRow, ListRow} from '../../ui/layout/ListRow';
import {SPACING} from '../../ui/theme';
import {BULK_ACTION_TEXTS, describeSkippedTopics} from './proposalText';
import type {BulkProposalForm} from './useBulkProposal';

type ProposalSummaryProps = {form: BulkProposalForm; assumptions: AssumptionValues};

export function ProposalSummary({form, assumptions}: ProposalSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const {action, items, selectedItems} = form;
  const {perPartitionMBps, targetUtilization, minReplication, growthPercent} = assumptions;
  const {headings, decisionEffect} = BULK_ACTION_TEXTS[action];
  const decisionCount = sumBy(selectedItems, ({decisions}) => decisions.length);
  const notes = [
    action !== 'withdraw' &&
      `Sized for ${formatPercent(targetUtilization)} of ${formatNumber(perPartitionMBps)} MB/s per partition and ${formatCount(minReplication, 'replica')}.`,
    action === 'propose'
      ? describeSkippedTopics(form.skippedCounts)
      : 'Accepted and rejected changes stay as they are, as do those of recovery plans.',
  ];
  return (
    <>
      <CardList>
        <Column gap="xs" style={styles.verdict}>
          <Text role="heading" variant="title">
            {formatCount(items.length, ...headings)}
          </Text>
          {notes.map(note => note && <MutedText key={note}>{note}</MutedText>)}
        </Column>
        {action !== 'withdraw' && (
          <ListRow
            title={`Assumed growth: ${formatNumber(growthPercent)}%`}
            trailing={
              <Text variant="secondaryStrong" color="accent">
                Edit
              </Text>
            }
            onPress={() => navigation.navigate('Assumptions')}
          />
        )}
        {action === 'propose' && (
          <CheckboxRow
            title="Log a decision for each topic"
            isChecked={form.logsDecisions}
            onChange={form.setLogsDecisions}
          />
        )}
      </CardList>
      {decisionCount > 0 && (
        <Banner
          tone="medium"
          icon={Gavel}
          title={`Affects ${formatCount(decisionCount, 'open decision')}`}
          message={decisionEffect}
        />
      )}
      {items.some(({addsPartitions}) => addsPartitions) && (
        <PlateBanner
          tone="accent"
          icon={KeyRound}
          title="Keys change partition"
          message="Per-key order can break."
          plateId={PLATE_IDS.addingPartitions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({verdict: {padding: SPACING.lg}});
