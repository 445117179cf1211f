import {buildGroup, buildTopic} from '../../test/support/builders';
import {openSampleWorkspace, openWorkspace, pressTab, waitForText} from '../support/actions';
import {buildManyRecords} from '../support/largeWorkspace';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {name: 'populated', setUp: openSampleWorkspace},
  {name: 'no-records', setUp: openWorkspace},
  {
    name: 'one-row',
    setUp: page => openWorkspaceWithLongNames(page, {topics: [buildTopic({partitions: 6})]}),
  },
  {
    name: 'data-expires',
    setUp: page =>
      openWorkspaceWithLongNames(page, {
        topics: [buildTopic({retentionHours: 6})],
        groups: [buildGroup({produceRate: 3_000})],
      }),
  },
  {name: '20000-records', setUp: page => openWorkspace(page, buildManyRecords(20_000))},
  {
    name: 'nothing-needs-attention',
    setUp: page => openWorkspace(page, {topics: [buildTopic()], groups: [buildGroup()]}),
  },
  {
    name: 'needs-data',
    setUp: async page => {
      await openSampleWorkspace(page);
      await pressTab(page, 'Needs data 2');
      await waitForText(page, 'Missing peak throughput.');
    },
  },
  {
    name: 'alerts-only',
    setUp: page =>
      openWorkspace(page, {
        topics: [buildTopic()],
        groups: [
          buildGroup({consumers: 7, lag: 7_200_000}),
          buildGroup({
            id: 'group-2',
            groupId: `${'analytics.'.repeat(24)}export-v2`,
            topicId: null,
            topicName: 'returns',
          }),
        ],
      }),
  },
];
