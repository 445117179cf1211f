import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  chooseFile,
  locateText,
  openWorkspace,
  pressButton,
  pressTab,
  waitForText,
} from '../support/actions';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'preview',
    setUp: async page => {
      await pressButton(page, 'Import');
      await chooseFile(
        page,
        'Choose file',
        'cluster.txt',
        readFileSync(path.join(__dirname, '../../examples/cluster.txt')),
      );
      await locateText(page, '1 partition spans too few racks').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'unlisted-topic',
    setUp: async page => {
      const listing =
        'BROKER DIR TOPIC PARTITION SIZE ERROR\n1 /data __consumer_offsets 0 1\n1 /data orders.v1 0 20\n';
      await openWorkspace(page, {}, 'More');
      await pressButton(page, 'Import');
      await chooseFile(
        page,
        'Choose file',
        'monday.txt',
        `${listing}1 /data payments.transactions.authorized.v1 0 300\n`,
      );
      await pressButton(page, 'Import sizes from 1 broker');
      await pressButton(page, 'Dismiss message');
      await pressTab(page, 'More');
      await pressButton(page, 'Import');
      await chooseFile(page, 'Choose file', 'tuesday.txt', listing.replace(' 20', ' 25'));
      await waitForText(page, '1 topic deleted from the cluster?');
    },
  },
  {
    name: 'log-directories',
    setUp: async page => {
      const rows = [1, 2, 3, 4, 5, 6].map(id => `${id} /data orders.v1 ${id - 1} 2000000000\n`);
      await openWorkspace(page, {}, 'More');
      await pressButton(page, 'Import');
      await chooseFile(
        page,
        'Choose file',
        'sizes.txt',
        `BROKER DIR TOPIC PARTITION SIZE ERROR\n${rows.join('')}`,
      );
      await waitForText(page, 'Import sizes from 6 brokers');
    },
  },
];
