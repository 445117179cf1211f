import type {Decision} from '../schemas';

export type DecisionCategory = 'open' | 'accepted' | 'rejected';

export type DecisionSearchEntry = {decision: Decision; searchKey: string};

function getDecisionCategory({disposition}: Decision): DecisionCategory {
  return disposition === 'accepted' || disposition === 'rejected' ? disposition : 'open';
}

export function countDecisions(decisions: readonly Decision[]): Record<DecisionCategory, number> {
  const counts = {open: 0, accepted: 0, rejected: 0};
  for (const decision of decisions) {
    counts[getDecisionCategory(decision)] += 1;
  }
  return counts;
}

/** Precomputes a lowercase key of each decision's title, entity name and owner. */
export function createDecisionSearchIndex(decisions: readonly Decision[]): DecisionSearchEntry[] {
  return decisions.map(decision => ({
    decision,
    searchKey: `${decision.title}\n${decision.entityName ?? ''}\n${decision.owner}`.toLowerCase(),
  }));
}

export function filterDecisions(
  searchIndex: readonly DecisionSearchEntry[],
  {searchText, category}: {searchText: string; category: DecisionCategory | null},
): Decision[] {
  const query = searchText.trim().toLowerCase();
  return searchIndex
    .filter(
      ({decision, searchKey}) =>
        (category === null || getDecisionCategory(decision) === category) &&
        searchKey.includes(query),
    )
    .map(({decision}) => decision);
}
