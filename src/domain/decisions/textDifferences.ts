import type {Change, Decision, DecisionEntry} from '../schemas';
import {getChangeKey, hasSameKey, isSameChange} from './entityChanges';

/** How a change differs from what it was when the user wrote a decision's text. */
export type TextDifference =
  | {kind: 'added' | 'removed'; change: Change}
  | {kind: 'edited'; change: Change; previousChange: Change};

type DecisionTexts = Pick<Decision, 'titleBasis' | 'rationaleBasis' | 'entries'>;

function compareWithBasis(
  basis: readonly Change[] | null,
  entries: readonly DecisionEntry[],
): TextDifference[] {
  if (basis === null) {
    return [];
  }
  const newChanges = entries
    .filter(({change}) => !basis.some(previous => isSameChange(previous, change)))
    .map(({change}): TextDifference => {
      const previousChange = basis.find(previous => hasSameKey(previous, change));
      return previousChange ? {kind: 'edited', change, previousChange} : {kind: 'added', change};
    });
  const removedChanges = basis
    .filter(previous => !entries.some(({change}) => hasSameKey(previous, change)))
    .map((change): TextDifference => ({kind: 'removed', change}));
  return newChanges.concat(removedChanges);
}

/** Returns what changed since the user edited the title or the rationale, once for each change. */
export function listTextDifferences({
  titleBasis,
  rationaleBasis,
  entries,
}: DecisionTexts): TextDifference[] {
  const differences = compareWithBasis(rationaleBasis, entries).concat(
    compareWithBasis(titleBasis, entries),
  );
  return Array.from(
    new Map(differences.map(difference => [getChangeKey(difference.change), difference])).values(),
  );
}

/** Returns true when the title may name another value than the decision holds. */
export function isTitleOutdated({titleBasis, entries}: DecisionTexts): boolean {
  return compareWithBasis(titleBasis, entries).length > 0;
}
