import {useDeferredValue, useMemo, useState} from 'react';
import {
  countDecisions,
  createDecisionSearchIndex,
  filterDecisions,
} from '../../../domain/decisions/decisionLog';
import type {DecisionCategory} from '../../../domain/decisions/decisionLog';
import type {Decision} from '../../../domain/schemas';
import type {WorkspaceQueries} from '../../../store/types';

export type DecisionLog = {
  /** The decisions that match `category` and `searchText`, newest first. */
  decisions: readonly Decision[];
  counts: Record<DecisionCategory, number>;
  searchText: string;
  setSearchText: (searchText: string) => void;
  /** Changes when the filter of `decisions` changes. */
  filterKey: string;
};

export function useDecisionLog(
  queries: WorkspaceQueries,
  category: DecisionCategory | null,
): DecisionLog {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const counts = useMemo(() => countDecisions(queries.listDecisions()), [queries]);
  const searchIndex = useMemo(() => createDecisionSearchIndex(queries.listDecisions()), [queries]);
  const decisions = useMemo(
    () => filterDecisions(searchIndex, {searchText: deferredSearchText, category}),
    [searchIndex, deferredSearchText, category],
  );
  return {
    decisions,
    counts,
    searchText,
    setSearchText,
    filterKey: `${category}:${deferredSearchText}`,
  };
}
