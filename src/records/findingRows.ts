import type {Finding} from '../domain/findings/findings';
import type {RiskBand} from '../domain/findings/risk';
import {groupByKey} from '../domain/groupByKey';

export type FindingFilter = {searchText: string; band: RiskBand | null};
export type SortValue = number | string | null;

/** Returns the findings in `band` whose name or owner contains `searchText`, in any letter case. */
export type FindingSearch<F extends Finding> = (filter: FindingFilter) => F[];

/** A search that extends the previous one, as a keystroke does, scans only the previous matches. */
export function createFindingSearch<F extends Finding>(findings: readonly F[]): FindingSearch<F> {
  const entries = findings.map(finding => ({
    finding,
    // The line break keeps a match from spanning the name and the owner.
    searchKey: `${finding.name}\n${finding.owner}`.toLowerCase(),
  }));
  let previousTerm = '';
  let previousMatches = entries;

  return ({searchText, band}) => {
    const searchTerm = searchText.trim().toLowerCase();
    const candidates = searchTerm.includes(previousTerm) ? previousMatches : entries;
    const matches = candidates.filter(entry => entry.searchKey.includes(searchTerm));
    previousTerm = searchTerm;
    previousMatches = matches;

    const matchingFindings = matches.map(entry => entry.finding);
    return band === null
      ? matchingFindings
      : matchingFindings.filter(finding => finding.risk.band === band);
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
