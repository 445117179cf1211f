import Gavel from 'lucide-react-native/icons/gavel';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {getChangeState} from '../../../domain/decisions/changeStatus';
import {listChanges} from '../../../domain/decisions/entityChanges';
import {listUnacceptedReplicationChanges} from '../../../domain/reassignment/proposal';
import type {ReassignmentGoal} from '../../../domain/schemas';
import {formatCount} from '../../../presentation/formatting';
import type {WorkspaceQueries} from '../../../store/types';
import {CardList, CardNote} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';

const MAX_ROW_COUNT = 3;

type UnacceptedChangesProps = {goal: ReassignmentGoal; queries: WorkspaceQueries};

/** Links to the decision on each replication change that blocks the saved plan. */
export function UnacceptedChanges({goal, queries}: UnacceptedChangesProps): ReactNode {
  const navigation = useAppNavigation();
  const topics = listUnacceptedReplicationChanges(goal, queries).flatMap(
    ({topicId}) => queries.getTopic(topicId) ?? [],
  );
  if (topics.length === 0) {
    return null;
  }
  return (
    <CardList>
      {topics.slice(0, MAX_ROW_COUNT).map(topic => {
        const change = listChanges('topic', topic).find(({field}) => field === 'replicationFactor');
        const decision = change && getChangeState(change, queries).decision;
        return (
          <ListRow
            key={topic.id}
            icon={Gavel}
            title="Decide on its replication"
            entityName={topic.name}
            onPress={() =>
              navigation.navigate(
                'DecisionEditor',
                decision
                  ? {recordId: decision.id}
                  : {entity: {entityType: 'topic', entityId: topic.id}},
              )
            }
          />
        );
      })}
      {topics.length > MAX_ROW_COUNT && (
        <CardNote
          text={`And ${formatCount(topics.length - MAX_ROW_COUNT, 'more topic')}. Decisions can accept several at once.`}
        />
      )}
    </CardList>
  );
}
