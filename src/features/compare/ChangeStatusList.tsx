import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {findProposer} from '../../domain/decisions/decisionScope';
import type {Finding} from '../../domain/findings/findings';
import {groupByKey} from '../../domain/groupByKey';
import type {ChangedEntityType} from '../../domain/schemas';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {getChangeLabel} from '../../presentation/comparison/comparisonRows';
import {StatusBadge} from '../../records/StatusBadge';
import {LinkButton} from '../../ui/controls/Button';
import {CaptionText} from '../../ui/controls/Text';
import {Divider} from '../../ui/layout/Card';
import {Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';

type ChangeStatusListProps = {
  finding: Pick<Finding, 'id' | 'name'> & {entityType: ChangedEntityType};
  states: readonly ChangeState[];
  lookup: EntityLookup;
};

/** `states` share their status, and their decision or the entity on which to log one. */
function StatusRow({
  finding,
  states,
  lookup,
  namesChanges,
}: ChangeStatusListProps & {namesChanges: boolean}): ReactNode {
  const navigation = useAppNavigation();
  const [state] = states;
  if (state === undefined) {
    return null;
  }
  const {change, status, decision} = state;
  const labels = states.map(other => getChangeLabel(other.change, finding.id)).join(', ');
  const action = decision ? 'Open decision' : 'Log decision';
  return (
    <>
      <Divider />
      <Row gap="sm" style={styles.row}>
        <StatusBadge status={status} />
        <CaptionText isCompact isFlexible numberOfLines={2}>
          {namesChanges ? labels : ''}
        </CaptionText>
        <LinkButton
          label={action}
          accessibilityLabel={`${action} for ${finding.name}${namesChanges ? `: ${labels}` : ''}`}
          onPress={() =>
            navigation.navigate(
              'DecisionEditor',
              decision ? {recordId: decision.id} : {entity: findProposer(change, lookup)},
            )
          }
        />
      </Row>
    </>
  );
}

/** The status of each change on a record's card, with one row for each decision and status. */
export function ChangeStatusList({finding, states, lookup}: ChangeStatusListProps): ReactNode {
  const statesByRow = groupByKey(
    states,
    ({change, status, decision}) =>
      `${status} ${decision?.id ?? findProposer(change, lookup).entityId}`,
  );
  const namesChanges =
    statesByRow.size > 1 || states.some(({change}) => change.entityId !== finding.id);
  return Array.from(statesByRow, ([key, rowStates]) => (
    <StatusRow
      key={key}
      finding={finding}
      states={rowStates}
      lookup={lookup}
      namesChanges={namesChanges}
    />
  ));
}

const styles = StyleSheet.create({row: {paddingHorizontal: SPACING.md}});
