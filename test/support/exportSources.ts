import {listEntityChanges} from '../../src/domain/decisions/entityChanges';
import {createEntityLookup} from '../../src/domain/workspace/workspaceData';
import {createExportSource} from '../../src/exporters/exportSource';
import {buildDecision, buildWorkspaceData, TEST_TIMESTAMP} from './builders';

export function buildExportSource(records = {}, options = {}) {
  return createExportSource(buildWorkspaceData(records), TEST_TIMESTAMP, options);
}

/** Returns `records` with one accepted decision for each topic and group that has a proposal. */
export function addDecisions(records, overrides = {}) {
  const {topics, groups} = buildWorkspaceData(records);
  const lookup = createEntityLookup({topics, groups});
  const decisions = [...topics, ...groups].map(({id}) => {
    const entityType = lookup.getTopic(id) ? 'topic' : 'group';
    return buildDecision({
      id: `decision-${id}`,
      title: `Change ${id}`,
      entityType,
      entityId: id,
      disposition: 'accepted',
      owner: 'sre-team',
      decidedAt: TEST_TIMESTAMP,
      decidedChanges: listEntityChanges(entityType, id, lookup),
      ...overrides,
    });
  });
  return {...records, decisions: decisions.filter(({decidedChanges}) => decidedChanges.length > 0)};
}

export function buildAcceptedSource(records) {
  return buildExportSource(addDecisions(records));
}
