import type {Finding} from './findings';
import {groupByKey} from './groupByKey';
import type {RiskBand} from './risk';

export type SearchIndex<F extends Finding> = readonly {finding: F; searchKey: string}[];
export type FindingFilter = {searchText: string; band: RiskBand | null};
export type SortValue = number | string | null;

export function createSearchIndex<F extends Finding>(findings: readonly F[]): SearchIndex<F> {
  return findings.map(finding => ({
    finding,
    // The line break keeps a match from spanning the name and the owner.
    searchKey: `${finding.name}\n${finding.owner}`.toLowerCase(),
  }));
}

/** Returns the findings in `band` whose name or owner contains `searchText`, in any letter case. */
export function filterFindings<F extends Finding>(
  searchIndex: SearchIndex<F>,
  {searchText, band}: FindingFilter,
): F[] {
  const searchTerm = searchText.trim().toLowerCase();
  const matches: F[] = [];
  for (const {finding, searchKey} of searchIndex) {
    if ((band === null || finding.risk.band === band) && searchKey.includes(searchTerm)) {
      matches.push(finding);
    }
  }
  return matches;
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
