import type {Page} from '@playwright/test';
import {buildEvidence, buildTopic} from '../../test/support/builders';
import {buildChange, buildDecisionOn} from '../../test/support/decisionBuilders';
import {lengthenNames, openWorkspaceWithLongNames} from './realisticNames';

export const PARTITION_CHANGE = buildChange('partitions', 6, 12);

export const THROTTLE_CHANGE = buildChange('produceRate', 3_000, 1_000);

export function buildRecords(decision, topicOverrides = {}) {
  return {
    topics: [buildTopic({partitions: 6, proposedPartitions: 12, ...topicOverrides})],
    evidence: [buildEvidence({sourceFile: 'topics-prod.csv'})],
    decisions: [decision],
  };
}

export async function openDecision(
  page: Page,
  decision = buildDecisionOn([PARTITION_CHANGE]),
  topicOverrides = {},
) {
  await openWorkspaceWithLongNames(page, buildRecords(decision, topicOverrides), 'Decisions');
  await page.getByRole('button', {name: lengthenNames(decision.title)}).click();
  await page.getByRole('button', {name: 'Delete decision'}).waitFor();
}

export function chooseAccepted(page: Page) {
  return page.getByRole('radio', {name: 'Accepted'}).click();
}
