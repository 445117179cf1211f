import type {Page} from '@playwright/test';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {readKafkaFixture} from '../../test/support/kafkaSamples';
import {formatSnapshotAt, importInSequence} from '../../test/support/mergeSnapshotText';
import {LONG_GROUP_ID, LONG_TOPIC_NAME, openWorkspaceWithLongNames} from './realisticNames';

const MINUTE_MS = 60_000;

/** Returns two snapshots of `partitions`. */
export function formatSnapshots(partitions: object[], intervalSeconds = 60) {
  return [0, intervalSeconds].map(seconds => formatSnapshotAt(seconds, partitions)).join('\n');
}

/** Opens Recovery on the only group of `text`, whose last snapshot becomes `ageMinutes` old. */
export async function openIncident(
  page: Page,
  text: string,
  {group = {}, topic = {}, ageMinutes = 2} = {},
) {
  const importedGroup = importInSequence([text], undefined, {importedAt: '2100-01-01T00:00:00Z'});
  const capturedAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  const subscriptions = importedGroup.subscriptions.map((subscription, index) => ({
    ...subscription,
    topicId: `topic-${index}`,
    topicName: index === 0 ? LONG_TOPIC_NAME : subscription.topicName,
    snapshots: subscription.snapshots.map(snapshot => ({...snapshot, capturedAt})),
  }));
  const topics = subscriptions.map(({topicId, topicName, snapshots}) =>
    buildTopic({
      id: topicId,
      name: topicName,
      partitions: snapshots[0].partitions.length,
      ...topic,
    }),
  );
  await openWorkspaceWithLongNames(
    page,
    {
      topics,
      groups: [
        {...importedGroup, groupId: LONG_GROUP_ID, subscriptions, owner: 'billing-team', ...group},
      ],
    },
    'Recovery',
  );
  await waitForFixes(page);
}

export function openSampleIncident(page: Page, name: string, options = {}) {
  return openIncident(page, readKafkaFixture(`incidents/${name}.txt`), options);
}

async function waitForFixes(page: Page) {
  await page.getByRole('button', {name: /^Group: /}).waitFor();
  await page.getByText('Looking for fixes').waitFor({state: 'hidden'});
}

/** Opens Recovery on the default group and topic with the given overrides. */
export async function openRecovery(page: Page, group = {}, topic = {}) {
  const records = {
    topics: [buildTopic(topic)],
    groups: [buildGroup(group), buildGroup({id: 'group-2', groupId: 'search-indexer', lag: 0})],
  };
  await openWorkspaceWithLongNames(page, records, 'Recovery');
  await waitForFixes(page);
}
