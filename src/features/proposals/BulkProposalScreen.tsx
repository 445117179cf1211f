import CheckCheck from 'lucide-react-native/icons/check-check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {ENTITY_ICONS} from '../../records/entityIcons';
import {NoRecordsState} from '../../records/NoRecordsState';
import {useWorkspaceQueries} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {CardSegment} from '../../ui/layout/Card';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Column} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {CheckboxRow} from '../../ui/layout/ListRow';
import {Screen} from '../../ui/layout/Screen';
import {Section} from '../../ui/layout/Section';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SPACING} from '../../ui/theme';
import {ProposalSummary} from './ProposalSummary';
import {describeSkippedTopics, describeTopicProposal} from './proposalText';
import {useBulkProposal} from './useBulkProposal';

function NothingToProposeState({
  growthPercent,
  skippedText,
}: {
  growthPercent: number;
  skippedText: string | null;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={CheckCheck}
      tone={skippedText === null ? 'low' : 'neutral'}
      title="Nothing to propose"
      message={
        skippedText ??
        `Every topic has enough partitions and replicas at ${formatNumber(growthPercent)}% growth.`
      }
    >
      <Button label="Edit growth assumption" onPress={() => navigation.navigate('Assumptions')} />
      <Button
        label="Open Compare"
        variant="secondary"
        onPress={() => navigation.popTo('Compare')}
      />
    </EmptyState>
  );
}

export function BulkProposalScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  const assumptions = queries.getAssumptions();
  const form = useBulkProposal(queries);
  const {proposals, skippedCounts, selectedCount} = form;
  const header = <Header title="Propose capacity" overline={queries.getWorkspace().name} />;

  if (proposals.length === 0) {
    return (
      <Screen header={header}>
        {queries.listTopicFindings().length === 0 ? (
          <NoRecordsState
            entityType="topic"
            icon={ENTITY_ICONS.topic}
            title="No topics yet"
            message="Import topics with their peak throughput to see which need more partitions or replicas."
          />
        ) : (
          <NothingToProposeState
            growthPercent={assumptions.growthPercent}
            skippedText={describeSkippedTopics(skippedCounts)}
          />
        )}
      </Screen>
    );
  }

  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      <ProposalSummary
        proposals={proposals}
        skippedCounts={skippedCounts}
        assumptions={assumptions}
        logsDecisions={form.logsDecisions}
        onLogsDecisionsChange={form.setLogsDecisions}
      />
      <Section
        title={`${formatNumber(selectedCount)} of ${formatNumber(proposals.length)} selected`}
        action={
          selectedCount === proposals.length
            ? {label: 'Deselect all', onPress: form.deselectAll}
            : {label: 'Select all', onPress: form.selectAll}
        }
      />
    </Column>
  );

  const footer = (
    <Button
      label={
        selectedCount === 0
          ? 'Select a topic'
          : `Propose for ${formatCount(selectedCount, 'topic')}`
      }
      isDisabled={selectedCount === 0}
      isLoading={form.isSaving}
      onPress={form.saveProposals}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <VirtualList
        data={proposals}
        keyExtractor={proposal => proposal.topic.id}
        ListHeaderComponent={listHeader}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === proposals.length - 1}>
            <CheckboxRow
              title={item.topic.name}
              isName
              description={describeTopicProposal(item)}
              isChecked={!form.deselectedIds.has(item.topic.id)}
              onChange={() => form.toggleTopic(item.topic.id)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({listHeader: {paddingTop: SPACING.xs}});
