import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {openEntityEditor, useAppNavigation} from '../../app/routes';
import type {WorkspaceQueries} from '../../store/types';
import {FilterChips} from '../../ui/controls/FilterChips';
import {CardSegment} from '../../ui/layout/Card';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SPACING} from '../../ui/theme';
import {FindingRow} from './FindingRow';
import {applyReviewFilter, listReviewFilters} from './reviewFilters';
import type {ReviewFilter} from './reviewFilters';
import {ReviewSummary} from './ReviewSummary';

export function FindingList({queries}: {queries: WorkspaceQueries}): ReactNode {
  const navigation = useAppNavigation();
  const [selectedFilter, setSelectedFilter] = useState<ReviewFilter>('all');
  const filterOptions = listReviewFilters(queries.getFindingCounts());
  // An edit can resolve the last finding that matches the selected filter.
  const filter = filterOptions.some(({value}) => value === selectedFilter) ? selectedFilter : 'all';
  const findings = useMemo(
    () => applyReviewFilter(queries.listReviewFindings(), filter),
    [queries, filter],
  );

  return (
    <VirtualList
      data={findings}
      keyExtractor={finding => finding.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReviewSummary queries={queries} onSelectAlert={setSelectedFilter} />
          {filterOptions.length > 1 && (
            <View style={styles.filters}>
              <FilterChips options={filterOptions} value={filter} onChange={setSelectedFilter} />
            </View>
          )}
        </View>
      }
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === findings.length - 1}>
          <FindingRow
            finding={item}
            assumptions={queries.getAssumptions()}

            onPress={() => openEntityEditor(navigation, item.entityType, item.id)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.xs},
  filters: {marginTop: -SPACING.xs, marginBottom: 6},
});
