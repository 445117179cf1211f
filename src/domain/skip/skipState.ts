import {getChangeState, hasField} from '../decisions/changeStatus';
import type {ChangeState} from '../decisions/changeStatus';
import type {DecisionLookup} from '../decisions/decisionLookup';
import {listChanges} from '../decisions/entityChanges';
import type {ConsumerGroup} from '../schemas';

/** Returns the state of the skip that `group` proposes. */
export function findSkipState(
  group: ConsumerGroup,
  lookup: DecisionLookup,
): ChangeState<'skip'> | undefined {
  return listChanges('group', group)
    .map(change => getChangeState(change, lookup))
    .find(state => hasField(state, 'skip'));
}
