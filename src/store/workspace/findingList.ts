import type {Finding} from '../../domain/findings/findings';
import {compareByName} from '../../domain/findings/reviewOrder';
import type {NameKey} from '../../domain/findings/reviewOrder';
import {copyArray} from './copyArray';

// In every function, `findingsByName` is sorted by `compareByName` and has no repeated key.

/** Returns the index of the first finding that does not sort before `key`. */
function findLowerBound(findingsByName: readonly Finding[], key: NameKey): number {
  let lowIndex = 0;
  let highIndex = findingsByName.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleFinding = findingsByName[middleIndex];
    if (middleFinding !== undefined && compareByName(middleFinding, key) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function findFinding(findingsByName: readonly Finding[], key: NameKey): Finding | undefined {
  const finding = findingsByName[findLowerBound(findingsByName, key)];
  return finding !== undefined && compareByName(finding, key) === 0 ? finding : undefined;
}

/** Returns a copy in which each of `upserts` replaces the finding with its key, or is inserted. */
export function upsertFindings(
  findingsByName: readonly Finding[],
  upserts: readonly Finding[],
): Finding[] {
  const findings = copyArray(findingsByName);
  const insertions: Finding[] = [];
  for (const upsert of upserts) {
    const index = findLowerBound(findings, upsert);
    const storedFinding = findings[index];
    if (storedFinding !== undefined && compareByName(storedFinding, upsert) === 0) {
      findings[index] = upsert;
    } else {
      insertions.push(upsert);
    }
  }
  return insertions.length === 0
    ? findings
    : mergeFindings(findings, insertions.sort(compareByName));
}

function mergeFindings(left: readonly Finding[], right: readonly Finding[]): Finding[] {
  const merged: Finding[] = [];
  let rightIndex = 0;
  let rightFinding = right[0];
  for (const leftFinding of left) {
    while (rightFinding !== undefined && compareByName(rightFinding, leftFinding) < 0) {
      merged.push(rightFinding);
      rightIndex += 1;
      rightFinding = right[rightIndex];
    }
    merged.push(leftFinding);
  }
  return merged.concat(right.slice(rightIndex));
}
