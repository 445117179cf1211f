import {screen} from '@testing-library/react-native';
import {buildTopic} from '../support/builders';
import {enterText, pressButton, renderWorkspace} from '../support/renderApp';

test('check 3: a topic with a peak of 50 MB/s requires 8 partitions', async () => {
  await renderWorkspace({topics: [buildTopic({peakMBps: 50, partitions: 6})]}, 'Topics');

  await pressButton(/^orders\.v1,/);

  expect(await screen.findByText('Required partitions: 8')).toBeOnTheScreen();
});

test('check 4: Review scores that topic 40, medium, with 6 partitions', async () => {
  await renderWorkspace({topics: [buildTopic({peakMBps: 50, partitions: 6})]});

  expect(
    screen.getByRole('button', {name: /^orders\.v1, topic, score 40, medium\./}),
  ).toBeOnTheScreen();
});

describe('check 8: a proposed decrease from 12 to 8 partitions', () => {
  beforeEach(async () => {
    await renderWorkspace({topics: [buildTopic({partitions: 12})]});
    await pressButton(/^orders\.v1,/);
    await enterText('Proposed partitions', '8');
  });

  test('shows a validation error', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Kafka cannot reduce partitions. Propose 12 or more.',
    );
  });

  test('shows a warning in Compare after Save', async () => {
    await pressButton('Save');
    await pressButton('Compare');

    expect(await screen.findByText('Kafka cannot reduce partitions')).toBeOnTheScreen();
  });
});
