import {locateText, pressButton} from '../support/actions';
import {createRecordScenarios, openSampleRecord} from '../support/recordScenarios';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  ...createRecordScenarios('Groups', 'group', 'billing-sync'),
  {name: 'editor-unlinked', setUp: page => openSampleRecord(page, 'Groups', 'loyalty-points')},
  {
    name: 'editor-several-topics',
    setUp: async page => {
      await openSampleRecord(page, 'Groups', 'stock-projector');
      await locateText(page, 'Topic 2 of 2').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-topic-picker',
    setUp: async page => {
      await openSampleRecord(page, 'Groups', 'fraud-scoring');
      await pressButton(page, 'Choose topic');
    },
  },
];
