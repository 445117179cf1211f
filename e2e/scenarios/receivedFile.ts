import {dropFile, openSampleWorkspace, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'choose-workspace',
    setUp: async page => {
      await openSampleWorkspace(page);
      await dropFile(page, 'topics-prod.csv', 'name,partitions\ninvoices,6');
      await waitForText(page, 'Choose a workspace');
    },
  },
];
