import type {Finding} from '../domain/findings/findings';
import type {RiskBand} from '../domain/findings/risk';
import {groupByKey} from '../domain/groupByKey';
import {listTopicNames} from '../domain/workspace/subscriptions';

export type FindingFilter = {searchText: string; band: RiskBand | null};
export type SortValue = number | string | null;

/** Returns the findings in `band` whose name, owner or topic contains `searchText`, in any letter case. */
export type FindingSearch<F extends Finding> = (filter: FindingFilter) => readonly F[];

function createSearchKey(finding: Finding): string {
  const topicNames = finding.entityType === 'group' ? listTopicNames(finding.group).join('\n') : '';
  // The line breaks keep a match from spanning two values.
  return `${finding.name}\n${finding.owner}\n${topicNames}`.toLowerCase();
}

export function createFindingSearch<F extends Finding>(findings: readonly F[]): FindingSearch<F> {
  // Most visits to a table include no search, so the first one creates the keys.
  let searchKeys: string[] | undefined;
  return ({searchText, band}) => {
    const searchTerm = searchText.trim().toLowerCase();
    const matches =
      searchTerm === ''
        ? findings
        : findings.filter((_, index) => {
            searchKeys ??= findings.map(createSearchKey);
            return searchKeys[index]?.includes(searchTerm);
          });
    return band === null ? matches : matches.filter(finding => finding.risk.band === band);
  };
}

/** Stable sort by `getSortValue`, with null values last in both directions. */
export function sortFindings<F extends Finding>(
  findings: readonly F[],
  getSortValue: (finding: F) => SortValue,
  isDescending: boolean,
): F[] {
  const direction = isDescending ? -1 : 1;
  // Most columns have few distinct values, so only those are compared.
  const findingsByValue = groupByKey(findings, getSortValue);
  const distinctValues = Array.from(findingsByValue.keys()).sort((left, right) => {
    if (left === null || right === null) {
      return left === null ? 1 : -1;
    }
    return left < right ? -direction : direction;
  });
  return distinctValues.flatMap(value => findingsByValue.get(value) ?? []);
}
