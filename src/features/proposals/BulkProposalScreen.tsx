import CheckCheck from 'lucide-react-native/icons/check-check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {AssumptionValues} from '../../domain/schemas';
import {formatNumber} from '../../presentation/formatting';
import {ENTITY_ICONS} from '../../records/entityIcons';
import {NoRecordsState} from '../../records/NoRecordsState';
import {useWorkspaceQueries} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {CardSegment} from '../../ui/layout/Card';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Column} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {CheckboxRow} from '../../ui/layout/ListRow';
import {Screen} from '../../ui/layout/Screen';
import {Section} from '../../ui/layout/Section';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SPACING} from '../../ui/theme';
import type {BulkAction} from './bulkItems';
import {ProposalSummary} from './ProposalSummary';
import {
  BULK_ACTION_TEXTS,
  describeBulkItem,
  describeSkippedTopics,
  formatSubmitLabel,
} from './proposalText';
import {useBulkProposal} from './useBulkProposal';
import type {BulkProposalForm} from './useBulkProposal';

const BULK_ACTIONS: readonly BulkAction[] = ['propose', 'resize', 'withdraw'];

type FormProps = {form: BulkProposalForm; assumptions: AssumptionValues};

function NoItemsState({form: {action, skippedCounts}, assumptions}: FormProps): ReactNode {
  const navigation = useAppNavigation();
  const title = `Nothing to ${action}`;
  const growthText = `${formatNumber(assumptions.growthPercent)}% growth`;
  if (action !== 'propose') {
    const message =
      action === 'resize'
        ? `Every undecided proposal fits ${growthText}.`
        : 'No proposal for capacity is undecided.';
    return <EmptyState icon={CheckCheck} tone="neutral" title={title} message={message} />;
  }
  const skippedText = describeSkippedTopics(skippedCounts);
  return (
    <EmptyState
      icon={CheckCheck}
      tone={skippedText === null ? 'low' : 'neutral'}
      title={title}
      message={skippedText ?? `Every topic has enough partitions and replicas at ${growthText}.`}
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

function ItemList({form, assumptions}: FormProps): ReactNode {
  const {items, selectedItems} = form;
  const areAllSelected = selectedItems.length === items.length;
  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      <ProposalSummary form={form} assumptions={assumptions} />
      <Section
        title={`${formatNumber(selectedItems.length)} of ${formatNumber(items.length)} selected`}
        action={{
          label: areAllSelected ? 'Deselect all' : 'Select all',
          onPress: () => form.setSelected(items, !areAllSelected),
        }}
      />
    </Column>
  );
  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.topic.id}
      scrollResetKey={form.action}
      ListHeaderComponent={listHeader}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <CheckboxRow
            title={item.topic.name}
            isName
            description={describeBulkItem(item)}
            isChecked={form.isSelected(item)}
            onChange={isChecked => form.setSelected([item], isChecked)}
          />
        </CardSegment>
      )}
    />
  );
}

export function BulkProposalScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  const assumptions = queries.getAssumptions();
  const form = useBulkProposal(queries);
  const hasItems = form.items.length > 0;
  const selectedCount = form.selectedItems.length;
  const header = <Header title="Propose capacity" overline={queries.getWorkspace().name} />;

  if (queries.listTopicFindings().length === 0) {
    return (
      <Screen header={header}>
        <NoRecordsState
          entityType="topic"
          icon={ENTITY_ICONS.topic}
          title="No topics yet"
          message="Import topics with their peak throughput to see which need more partitions or replicas."
        />
      </Screen>
    );
  }

  const footer = hasItems && (
    <Button
      label={selectedCount === 0 ? 'Select a topic' : formatSubmitLabel(form.action, selectedCount)}
      isDisabled={selectedCount === 0}
      isLoading={form.isSaving}
      onPress={form.saveProposals}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {(form.itemsByAction.withdraw.length > 0 || form.action !== 'propose') && (
        <Column style={styles.actions}>
          <SegmentedControl<BulkAction>
            label="Bulk action"
            options={BULK_ACTIONS.map(value => ({value, label: BULK_ACTION_TEXTS[value].label}))}
            value={form.action}
            onChange={form.setAction}
          />
        </Column>
      )}
      {hasItems ? (
        <ItemList form={form} assumptions={assumptions} />
      ) : (
        <NoItemsState form={form} assumptions={assumptions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
  listHeader: {paddingTop: SPACING.xs},
});
