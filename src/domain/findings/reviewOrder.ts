import type {Finding} from './findings';

export type NameKey = Pick<Finding, 'name' | 'entityType'>;

/** Orders by name, by UTF-16 code unit, and a topic before a group of the same name. */
export function compareByName(left: NameKey, right: NameKey): number {
  if (left.name !== right.name) {
    return left.name < right.name ? -1 : 1;
  }
  if (left.entityType === right.entityType) {
    return 0;
  }
  return left.entityType === 'topic' ? -1 : 1;
}

/** Sorts by score descending, in linear time. Equal scores keep the order of `findingsByName`. */
export function sortForReview(findingsByName: readonly Finding[]): Finding[] {
  const findingsByScore: Finding[][] = [];
  for (const finding of findingsByName) {
    (findingsByScore[finding.risk.score] ??= []).push(finding);
  }
  return findingsByScore.reduceRight((sorted, findings) => sorted.concat(findings), []);
}
