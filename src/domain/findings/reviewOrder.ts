import {compareCodeUnits} from '../text';
import type {Finding} from './findings';

/** Orders by name, ignoring letter case, and a topic before a group of the same name. */
export function compareByName(left: Finding, right: Finding): number {
  if (left.lowercaseName !== right.lowercaseName) {
    return left.lowercaseName < right.lowercaseName ? -1 : 1;
  }
  return (
    compareCodeUnits(left.name, right.name) ||
    Number(right.entityType === 'topic') - Number(left.entityType === 'topic')
  );
}

/** Orders by score descending, then by name. */
export function compareForReview(left: Finding, right: Finding): number {
  return right.risk.score - left.risk.score || compareByName(left, right);
}

/** Merges two lists that are in Review order. */
export function mergeForReview(left: readonly Finding[], right: readonly Finding[]): Finding[] {
  const merged: Finding[] = [];
  let rightIndex = 0;
  left.forEach(leftFinding => {
    let rightFinding = right[rightIndex];
    while (rightFinding !== undefined && compareForReview(rightFinding, leftFinding) < 0) {
      merged.push(rightFinding);
      rightIndex += 1;
      rightFinding = right[rightIndex];
    }
    merged.push(leftFinding);
  });
  return merged.concat(right.slice(rightIndex));
}
