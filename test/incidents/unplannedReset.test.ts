import {openIncidentWorkspace} from '../support/incidentActions';
import {formatSnapshotAt} from '../support/mergeSnapshotText';

const COMMIT_JUMP = {kind: 'tooEarly', cause: 'commitJump'};

/** Imports one partition that has committed `count` messages after `seconds`, for each pair. */
async function importCommits(member, ...commits) {
  const workspace = await openIncidentWorkspace();
  for (const [seconds, count] of [[0, 0], ...commits]) {
    const consumeRate = seconds && count / seconds;
    await workspace.importAt(
      seconds,
      formatSnapshotAt(seconds, [{member, lag: 2_400_000, produceRate: 100, consumeRate}]),
    );
  }
  return workspace.loadProgress();
}

test.each([
  ['a named member', 1],
  ['no named member', null],
])('a jump of the commits with %s is too early to tell', async (_description, member) => {
  const {verdict} = await importCommits(member, [60, 30_000], [360, 680_000]);

  expect(verdict.state).toEqual(COMMIT_JUMP);
});

test('a snapshot 10 s after the jump does not confirm it', async () => {
  const {verdict} = await importCommits(1, [60, 30_000], [360, 680_000], [370, 685_000]);

  expect(verdict.state).toEqual(COMMIT_JUMP);
});

test('a reset to the end of the log does not end the incident of a stopped group', async () => {
  const {end} = await importCommits(null, [120, 0], [300, 2_430_000]);

  expect(end).toBeNull();
});

test('a second fast interval confirms the rate', async () => {
  const {verdict} = await importCommits(1, [60, 30_000], [120, 150_000], [180, 270_000]);

  expect(verdict.state.kind).toBe('meetsTarget');
});

test('a group that is on time at its earlier rate stays green', async () => {
  const {verdict} = await importCommits(1, [60, 60_000], [120, 180_000]);

  expect(verdict.state.kind).toBe('meetsTarget');
});
