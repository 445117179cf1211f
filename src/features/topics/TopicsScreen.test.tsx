import {screen} from '@testing-library/react-native';
import {buildTopic} from '../../../test/support/builders';
import {enterText, pressButton, pressTab, renderWorkspace} from '../../../test/support/renderApp';

const TOPICS = [
  buildTopic({id: 'topic-1', name: 'audit.v1', partitions: 12, owner: 'security-team'}),
  buildTopic({id: 'topic-2', name: 'orders.v1', partitions: 6}),
  buildTopic({
    id: 'topic-3',
    name: 'refunds.v1',
    partitions: 24,
    replicationFactor: 4,
    placementSummary: {
      offlineCount: 0,
      underReplicatedCounts: [],
      sharedRackCount: 0,
      minReplicaCount: 3,
      sizeBytes: null,
    },
  }),
];

/** FlashList recycles cells, so their visual order is given by `top`, not by the element tree. */
function getCellTop(element) {
  return element.props.style?.top ?? getCellTop(element.parent);
}

function listVisibleNames() {
  return screen
    .queryAllByText(/\.v1$/)
    .sort((left, right) => getCellTop(left) - getCellTop(right))
    .map(element => element.props.children);
}

beforeEach(async () => {
  await renderWorkspace({topics: TOPICS}, 'Topics');
  await screen.findByLabelText('Search topics');
});

test('lists the riskiest topic first', () => {
  expect(listVisibleNames()).toEqual(['orders.v1', 'audit.v1', 'refunds.v1']);
});

test('sorts a numeric column in descending order first', async () => {
  await pressButton('Sort by partitions');

  expect(listVisibleNames()).toEqual(['refunds.v1', 'audit.v1', 'orders.v1']);
});

test('reverses the order when the sorted column is pressed', async () => {
  await pressButton('Sort by risk, descending');

  expect(listVisibleNames()).toEqual(['audit.v1', 'refunds.v1', 'orders.v1']);
});

test('searches owners in any letter case', async () => {
  await enterText('Search topics', 'SECURITY');

  expect(listVisibleNames()).toEqual(['audit.v1']);
});

test('filters by risk band', async () => {
  await pressTab('Medium 1');

  expect(listVisibleNames()).toEqual(['orders.v1']);
});

test('clears a search that matches nothing', async () => {
  await enterText('Search topics', 'zookeeper');

  await pressButton('Show all topics');

  expect(listVisibleNames()).toHaveLength(3);
});

test('shows the lowest replica count of a topic whose partitions differ', () => {
  expect(
    screen.getByRole('button', {name: /^refunds\.v1.*replication factor 3,/}),
  ).toBeOnTheScreen();
});
