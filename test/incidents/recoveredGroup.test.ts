import {openIncidentWorkspace} from '../support/incidentActions';
import {GROUP_HEADER} from '../support/kafkaSamples';
import {formatCaptureTime} from '../support/mergeSnapshotText';

const JAVA_MEMBER = 'consumer-billing-1';
const STREAMS_MEMBER = 'app-StreamThread-1-consumer';
const CONNECT_MEMBER = 'connector-consumer-sink-0';

/** Imports one partition of 100 msgs/s that has `lag` after `seconds`, for each pair. */
async function importLags(member, ...lags) {
  const workspace = await openIncidentWorkspace();
  for (const [seconds, lag] of lags) {
    const logEndOffset = 1_000_000 + 100 * seconds;
    const offsets = `${logEndOffset - lag} ${logEndOffset} ${lag}`;
    const row = `billing orders 0 ${offsets} ${member} /192.0.2.1 client`;
    await workspace.importAt(seconds, [formatCaptureTime(seconds), GROUP_HEADER, row].join('\n'));
  }
  return {...(await workspace.loadProgress()), group: workspace.getGroup()};
}

// A net rate of 100 msgs/s drains this after 40 min.
const BACKLOG = [
  [0, 240_000],
  [600, 180_000],
];

describe.each([
  [STREAMS_MEMBER, 2_800],
  [CONNECT_MEMBER, 5_800],
])('%s with a lag of %d, which is within one commit interval,', (member, lag) => {
  test('ends its incident', async () => {
    const {end} = await importLags(member, ...BACKLOG, [2_500, lag]);

    expect(end).toMatchObject({reason: 'recovered'});
  });

  test('keeps the rate that it had before it ran out of messages', async () => {
    const {group} = await importLags(member, ...BACKLOG, [3_600, lag]);

    expect(group.perConsumerRate).toBe(200);
  });

  test('keeps up when that lag falls a little', async () => {
    const {verdict} = await importLags(member, ...BACKLOG, [2_500, lag], [3_090, lag - 1_000]);

    expect(verdict.state.kind).toBe('keepingUp');
  });

  test('starts no incident from such a fall', async () => {
    const {incident} = await importLags(member, [0, lag], [3_590, lag - 1_000]);

    expect(incident).toBeNull();
  });
});

test('a consumer that commits every few seconds still drains a lag of 58 s', async () => {
  const {verdict} = await importLags(JAVA_MEMBER, ...BACKLOG, [2_342, 5_800]);

  expect(verdict.drain.drainSeconds).toBe(58);
});

test('a lag that is gone soon after a short first interval is still only a small one', async () => {
  const {verdict} = await importLags(STREAMS_MEMBER, [0, 20_000], [120, 2_800]);

  expect(verdict.state.kind).toBe('smallLag');
});
