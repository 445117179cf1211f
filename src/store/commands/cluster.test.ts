import {buildTopic} from '../../../test/support/builders';
import {buildCluster, buildPlacement} from '../../../test/support/clusterBuilders';
import {openTestWorkspace} from '../../../test/support/testWorkspace';
import {loadPlacements} from '../clusterAnalysis';
import {saveBroker, saveClusterSettings} from './cluster';
import {deleteTopic, saveTopic} from './topics';

/** One partition on brokers 1 and 2, of which only 1 is in sync. */
async function openStore() {
  const placementSummary = {
    offlineCount: 0,
    underReplicatedCounts: [0, 1],
    sharedRackCount: 0,
    sizeBytes: null,
  };
  const {store} = await openTestWorkspace({
    clusters: [buildCluster()],
    topics: [buildTopic({partitions: 1, minInSyncReplicas: 1, placementSummary})],
    placements: [buildPlacement({replicas: [[1, 2]], inSyncReplicas: [[1]]})],
  });
  return store;
}

function getAlerts(store) {
  return store.getQueries().getFinding('topic-1').alerts;
}

test('alerts when an edited rack puts two replicas together', async () => {
  const store = await openStore();

  await saveBroker(store, {id: 2, rack: 'a'});

  expect(getAlerts(store)).toContain('sharedRack');
});

test('removes that alert on Undo', async () => {
  const store = await openStore();
  const commit = await saveBroker(store, {id: 2, rack: 'a'});

  await commit.undoChanges();

  expect(getAlerts(store)).toEqual(['underReplicated']);
});

test('alerts when an edited min.insync.replicas exceeds the in-sync replicas', async () => {
  const store = await openStore();

  await saveTopic(store, {recordId: 'topic-1', fields: {minInSyncReplicas: 2}});

  expect(getAlerts(store)).toContain('belowMinInSync');
});

test('keeps the brokers when settings are saved', async () => {
  const store = await openStore();

  await saveClusterSettings(store, {diskBytes: 4e12});

  expect(store.getQueries().getCluster()).toMatchObject({
    diskBytes: 4e12,
    brokers: buildCluster().brokers,
  });
});

test('reuses the loaded placements after a command that writes none', async () => {
  const store = await openStore();
  const placements = await loadPlacements(store, store.getQueries());

  await saveClusterSettings(store, {diskBytes: 4e12});

  expect(await loadPlacements(store, store.getQueries())).toBe(placements);
});

test('loads the placement of a topic whose deletion is undone', async () => {
  const store = await openStore();
  const commit = await deleteTopic(store, 'topic-1', 'unlink');
  await loadPlacements(store, store.getQueries());

  await commit.undoChanges();

  expect((await loadPlacements(store, store.getQueries())).has('topic-1')).toBe(true);
});
