import {buildGroup, buildTopic, buildWorkspaceData} from '../../../../test/support/builders';
import {buildTraffic} from '../../../../test/support/trafficBuilders';
import {listNeedStatuses} from './needStatus';

function listLackingNeeds(records) {
  return listNeedStatuses(buildWorkspaceData(records)).filter(status => status.isLacking);
}

test('an empty workspace lacks everything', () => {
  expect(listLackingNeeds({}).map(status => status.need)).toEqual([
    'topics',
    'lag',
    'traffic',
    'brokers',
  ]);
});

test('typed peaks are not measured traffic', () => {
  expect(listLackingNeeds({topics: [buildTopic()], groups: [buildGroup()]})[0]).toMatchObject({
    need: 'traffic',
    text: 'Peaks only',
  });
});

test('counts the topics that have traffic, among those that exist', () => {
  const topics = [
    buildTopic({traffic: buildTraffic({bytesIn: 5})}),
    buildTopic({id: 'topic-2', name: 'returns'}),
    buildTopic({id: 'topic-3', name: 'planned', isPendingCreation: true}),
  ];

  expect(listLackingNeeds({topics})).toContainEqual({
    need: 'traffic',
    isLacking: true,
    text: '1 of 2 topics',
  });
});
