import fc from 'fast-check';
import {buildEstimate} from '../../../test/support/recoveryBuilders';
import {assignPartitions} from './assignors';

/** Returns runs of the lengths in `runLengths`, each with a `lag` that identifies it. */
function buildTopics(runLengthsByTopic) {
  return runLengthsByTopic.map((runLengths, topicIndex) =>
    runLengths.map((partitionCount, runIndex) => ({
      firstPartition: runLengths.slice(0, runIndex).reduce((sum, length) => sum + length, 0),
      partitionCount,
      lag: topicIndex * 10 + runIndex,
    })),
  );
}

/** Assigns one partition at a time, as Kafka's assignors do. */
function assignOneByOne(topics, assignor, consumerCount) {
  const consumers = Array.from({length: consumerCount}, () => []);
  const lagsByTopic = topics.map(runs =>
    runs.flatMap(run => Array(run.partitionCount).fill(run.lag)),
  );
  if (assignor === 'roundrobin') {
    lagsByTopic.flat().forEach((lag, index) => consumers[index % consumerCount].push(lag));
  } else {
    lagsByTopic.forEach(lags =>
      consumers.forEach((assigned, index) =>
        assigned.push(...lags.splice(0, Math.ceil(lags.length / (consumerCount - index)))),
      ),
    );
  }
  return consumers.filter(lags => lags.length > 0);
}

test.each(['range', 'roundrobin'])(
  '%s assigns runs as it would their single partitions',
  assignor => {
    const runLengths = fc.array(fc.integer({min: 1, max: 20}), {minLength: 1, maxLength: 4});
    const topicsArbitrary = fc.array(runLengths, {minLength: 1, maxLength: 3}).map(buildTopics);

    fc.assert(
      fc.property(topicsArbitrary, fc.integer({min: 1, max: 40}), (topics, consumerCount) => {
        const actual = assignPartitions(topics, assignor, consumerCount).flatMap(entry =>
          Array(entry.consumerCount).fill(
            entry.shares.flatMap(share => Array(share.partitionCount).fill(share.run.lag)),
          ),
        );

        expect(actual).toEqual(assignOneByOne(topics, assignor, consumerCount));
      }),
      {seed: 4_001, numRuns: 500},
    );
  },
);

test('represents 70,000 consumers of an even split with 2 loads', () => {
  expect(buildEstimate({consumers: 70_000}, {partitions: 100_000}).loads).toHaveLength(2);
});

test('represents one known lag among 100,000 partitions with 3 runs', () => {
  const {workload} = buildEstimate({partitionLags: {500: 3_600_000}}, {partitions: 100_000});

  expect(workload.topics[0].runs).toHaveLength(3);
});
