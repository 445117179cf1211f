import type {Change, Decision} from '../../domain/schemas';
import {isVersion1Open} from './decisionCoverage';
import type {Version1Decision} from './decisionCoverage';

// Version 1 did not store whether the user edited a text, so these match the texts that it drafted.

const NUMBER = '[\\d,.]*\\d';
const TARGET = `(?:${NUMBER} (?:partitions?|replicas?|consumers?|msgs/s(?: per consumer)?)|a produce rate of ${NUMBER} msgs/s)`;
const DRAFTED_TITLE_PATTERN = new RegExp(
  `^(?:Raise|Shrink|Change|Scale|Throttle producers of) (\\S+)(?: \\[\\S+\\])? to (${TARGET}(?:(?:, | and )${TARGET})*)$|^Keep (\\S+) unchanged$`,
);
const DRAFTED_SENTENCE_PATTERN = new RegExp(
  [
    `(?:Partitions|Replication factor|Consumers|Rate per consumer|Produce rate)(?: from ${NUMBER})? to ${NUMBER}(?: msgs/s|, which moves ${NUMBER}% of keys)?`,
    `A peak of ${NUMBER} MB/s(?: with ${NUMBER}% growth)? needs ${NUMBER} partitions?`,
    `(?:With a lag of ${NUMBER} messages?, time to drain|The target)(?: (?:is|goes from|to|never|[≥<>]*${NUMBER}|min|[shd]))+`,
  ]
    .map(sentence => `${sentence}\\.(?: |$)`)
    .join('|'),
  'g',
);

/** Returns the entity name in a drafted title, which is all that remains of a deleted entity. */
export function findDraftedName({title}: Version1Decision): string | null {
  const match = DRAFTED_TITLE_PATTERN.exec(title);
  return match?.[1] ?? match?.[3] ?? null;
}

/**
 * An open decision's drafted text is drafted again, and its edited text is compared with nothing,
 * so that Accept shows every change first. A final decision's text counts as written for `changes`,
 * unless its drafted title names another value.
 */
export function inferTextBases(
  decision: Version1Decision,
  changes: Change[],
): Pick<Decision, 'titleBasis' | 'rationaleBasis'> {
  const titleMatch = DRAFTED_TITLE_PATTERN.exec(decision.title);
  if (isVersion1Open(decision)) {
    const isRationaleDrafted = decision.rationale.replace(DRAFTED_SENTENCE_PATTERN, '') === '';
    return {titleBasis: titleMatch ? null : [], rationaleBasis: isRationaleDrafted ? null : []};
  }
  const titleValues = titleMatch?.[2]?.match(/\d[\d,.]*/g) ?? [];
  const isTitleCurrent = titleValues.every(text =>
    decision.decidedChanges?.some(
      ({proposedValue}) => Number(proposedValue.toFixed(2)) === Number(text.replace(/,/g, '')),
    ),
  );
  return {titleBasis: isTitleCurrent ? changes : [], rationaleBasis: changes};
}
