import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../app/routes';
import type {ChangeState} from '../../../domain/decisions/changeStatus';
import type {DecisionLookup} from '../../../domain/decisions/decisionLookup';
import {findProposer, listDependencies} from '../../../domain/decisions/decisionScope';
import {listHeldChanges} from '../../../domain/decisions/decisionStatus';
import {getChangeKey} from '../../../domain/decisions/entityChanges';
import type {Decision} from '../../../domain/schemas';
import type {EntityLookup} from '../../../domain/workspace/workspaceData';
import {describeChangeInContext} from '../../../presentation/decisions/changeText';
import {getStatusText} from '../../../presentation/decisions/decisionText';
import {StatusBadge} from '../../../records/StatusBadge';
import {usePagedItems} from '../../../records/usePagedItems';
import {Icon} from '../../../ui/controls/Icon';
import {Touchable} from '../../../ui/controls/Touchable';
import {CardNote} from '../../../ui/layout/Card';
import {Row} from '../../../ui/layout/flex';
import {RowContent} from '../../../ui/layout/ListRow';
import {CardSection} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';

type RelatedChangesProps = {
  title: string;
  states: readonly ChangeState[];
  /** Explains what the changes mean for the decision on screen. */
  note: string;
  lookup: EntityLookup;
};

/** Proposals that the decision on screen does not hold. Each opens its decision, or starts one. */
export function RelatedChanges({title, states, note, lookup}: RelatedChangesProps): ReactNode {
  const navigation = useAppNavigation();
  const {visibleItems, showMoreRow} = usePagedItems(states);

  function openDecision({change, decision}: ChangeState): void {
    // A double tap must not push two screens.
    if (navigation.isFocused()) {
      navigation.push(
        'DecisionEditor',
        decision ? {recordId: decision.id} : {entity: findProposer(change, lookup)},
      );
    }
  }

  if (states.length === 0) {
    return null;
  }
  return (
    <CardSection title={title}>
      {visibleItems.map(state => {
        const changeText = describeChangeInContext(state.change, null);
        const decisionText = state.decision?.title ?? 'Log a decision';
        return (
          <Touchable
            key={getChangeKey(state.change)}
            aria-label={`${decisionText}, ${changeText}, ${getStatusText(state).label}`}
            onPress={() => openDecision(state)}
          >
            <RowContent
              title={decisionText}
              description={changeText}
              trailing={<Icon icon={ChevronRight} size={18} />}
            />
            <Row style={styles.status}>
              <StatusBadge status={state.status} />
            </Row>
          </Touchable>
        );
      })}
      {showMoreRow}
      <CardNote text={note} />
    </CardSection>
  );
}

/** The changes to a group's topics that other decisions hold, or none does. */
export function Dependencies({
  decision,
  lookup,
}: {
  decision: Decision;
  lookup: DecisionLookup;
}): ReactNode {
  return (
    <RelatedChanges
      title="Depends on"
      states={listDependencies(decision, listHeldChanges(decision), lookup)}
      note="This decision does not approve these. Its figures include only those that are accepted."
      lookup={lookup}
    />
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
