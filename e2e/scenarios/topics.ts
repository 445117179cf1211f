import {createRecordScenarios, openSampleRecord} from '../support/recordScenarios';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  ...createRecordScenarios('Topics', 'topic', 'orders.v1'),
  {
    name: 'editor-too-few-partitions',
    setUp: page => openSampleRecord(page, 'Topics', 'inventory.changes'),
  },
  {name: 'editor-decrease', setUp: page => openSampleRecord(page, 'Topics', 'sessions.v3')},
  {name: 'editor-needs-data', setUp: page => openSampleRecord(page, 'Topics', 'refunds.v1')},
];
