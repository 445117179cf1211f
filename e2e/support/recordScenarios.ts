import type {Page} from '@playwright/test';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {
  enterText,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from './actions';
import {buildManyRecords, LONGEST_TOPIC_NAME} from './largeWorkspace';
import type {Scenario} from './scenario';

const LONG_NAME_RECORDS = {
  topics: [buildTopic({name: LONGEST_TOPIC_NAME})],
  groups: [buildGroup({groupId: LONGEST_TOPIC_NAME, topicName: LONGEST_TOPIC_NAME})],
};

export async function openSampleRecord(page: Page, tabName: string, recordName: string) {
  await openSampleWorkspace(page, tabName);
  await enterText(page, `Search ${tabName.toLowerCase()}`, recordName);
  await pressButton(page, new RegExp(`^${recordName},`));
  await waitForText(page, 'Owner');
}

/** Returns the list and editor states that topics and groups share. */
export function createRecordScenarios(
  tabName: string,
  entityType: string,
  recordName: string,
): Scenario[] {
  async function openList(page: Page, records: object, expectedText: string) {
    await openWorkspace(page, records, tabName);
    await waitForText(page, expectedText);
  }

  function createEditorScenario(name: string, continueSetUp: Scenario['setUp']): Scenario {
    return {
      name: `editor-${name}`,
      setUp: async page => {
        await openSampleRecord(page, tabName, recordName);
        await continueSetUp(page);
      },
    };
  }

  return [
    {
      name: 'populated',
      setUp: async page => {
        await openSampleWorkspace(page, tabName);
        await waitForText(page, recordName);
      },
    },
    {name: 'empty', setUp: page => openList(page, {}, `No ${entityType}s yet`)},
    {name: 'one-long-name', setUp: page => openList(page, LONG_NAME_RECORDS, 'Risk')},
    {name: '20000-records', setUp: page => openList(page, buildManyRecords(20_000), 'Risk')},
    {
      name: 'no-match',
      setUp: async page => {
        await openSampleWorkspace(page, tabName);
        await enterText(page, `Search ${entityType}s`, 'zookeeper');
        await waitForText(page, `No matching ${entityType}s`);
      },
    },
    {
      name: 'editor-new',
      setUp: async page => {
        await openSampleWorkspace(page, tabName);
        await pressButton(page, `Add ${entityType}`);
        await waitForText(page, `New ${entityType}`);
      },
    },
    {
      name: 'editor-new-invalid',
      setUp: async page => {
        await openSampleWorkspace(page, tabName);
        await pressButton(page, `Add ${entityType}`);
        await pressButton(page, 'Save');
        await waitForText(page, 'Enter a topic name.');
      },
    },
    {
      name: 'editor-long-name',
      setUp: async page => {
        await openWorkspace(page, LONG_NAME_RECORDS, tabName);
        await pressButton(page, /^payments/);
        await locateText(page, 'Notes').scrollIntoViewIfNeeded();
      },
    },
    createEditorScenario('top', page => waitForText(page, 'With the proposal')),
    createEditorScenario('risk-breakdown', page =>
      locateText(page, 'Risk breakdown').scrollIntoViewIfNeeded(),
    ),
    createEditorScenario('bottom', async page => {
      await pressButton(page, 'Add evidence');
      await locateText(page, 'Accepted').scrollIntoViewIfNeeded();
    }),
    createEditorScenario('confirm-delete', page => pressButton(page, 'Delete')),
    createEditorScenario('discard', async page => {
      await enterText(page, 'Owner', 'platform-team');
      await pressButton(page, 'Back');
      await waitForText(page, 'Discard changes?');
    }),
    {
      ...createEditorScenario('save-failed', async page => {
        await enterText(page, 'Owner', 'platform-team');
        await failDatabaseWrites(page);
        await pressButton(page, 'Save');
        await waitForText(page, 'Could not save');
      }),
      expectedConsoleError: /disk is full/,
    },
  ];
}
