import KeyRound from 'lucide-react-native/icons/key-round';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {listDecisionChanges} from '../../../domain/decisions/decisionCoverage';
import {isOwnerMissing, OWNER_REQUIRED_MESSAGE} from '../../../domain/decisions/decisionRules';
import {isDecrease} from '../../../domain/decisions/entityChanges';
import {MAX_OWNER_LENGTH} from '../../../domain/limits';
import type {Decision, Disposition} from '../../../domain/schemas';
import type {EntityLookup} from '../../../domain/workspace/workspaceData';
import {formatCount} from '../../../presentation/formatting';
import {PLATE_IDS} from '../../../presentation/plateIds';
import {saveDispositions} from '../../../store/commands/decisions';
import type {DispositionUpdate} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {TextField} from '../../../ui/forms/fields';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {waitForPaint} from '../../../ui/hooks/waitForPaint';
import {PlateBanner} from '../../../ui/layout/Banner';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {showSuccessToast} from '../../../ui/overlays/toast';
import {DispositionField} from '../DispositionField';
import {useFinalConfirmation} from '../useFinalConfirmation';

export type BulkDispositionValues = {disposition: Disposition | null; owner: string};

type BulkDispositionFormProps = {
  decisions: readonly Decision[];
  lookup: EntityLookup;
  values: BulkDispositionValues;
  onValuesChange: (values: BulkDispositionValues) => void;
  onBack: () => void;
  onSaved: () => void;
};

/** Counts distinct topics, because a topic and its groups can each have a decision on one change. */
function countPartitionIncreases(decisions: readonly Decision[], lookup: EntityLookup): number {
  const topicIds = decisions
    .flatMap(decision => listDecisionChanges(decision, lookup))
    .filter(change => change.field === 'partitions' && !isDecrease(change))
    .map(change => change.entityId);
  return new Set(topicIds).size;
}

export function BulkDispositionForm({
  decisions,
  lookup,
  values,
  onValuesChange,
  onBack,
  onSaved,
}: BulkDispositionFormProps): ReactNode {
  const store = useWorkspaceStore();
  const confirmIfFinal = useFinalConfirmation();
  const {disposition, owner} = values;
  const increaseCount = useMemo(
    () => countPartitionIncreases(decisions, lookup),
    [decisions, lookup],
  );
  const unownedCount = useMemo(
    () => decisions.filter(decision => decision.owner.trim() === '').length,
    [decisions],
  );
  const hasOwnerError =
    unownedCount > 0 && disposition !== null && isOwnerMissing({disposition, owner});

  const {runAction, isPending} = useAsyncAction(
    'Could not save the decisions',
    async (update: DispositionUpdate) => {
      await waitForPaint();
      await saveDispositions(store, update);
      showSuccessToast(`${formatCount(update.recordIds.length, 'decision')} saved`);
      onSaved();
    },
  );

  function submitForm(): void {
    if (disposition === null) {
      return;
    }
    const recordIds = decisions.map(decision => decision.id);
    confirmIfFinal(disposition, decisions.length, () =>
      runAction({recordIds, disposition, owner: owner.trim() || null}),
    );
  }

  return (
    <Screen
      header={
        <Header
          title={formatCount(decisions.length, 'decision')}
          overline="Set owner and disposition"
          onBack={onBack}
        />
      }
      footer={
        <Button
          label="Save"
          isDisabled={disposition === null || hasOwnerError}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <DispositionField
          value={disposition}
          onChange={value => onValuesChange({disposition: value, owner})}
        />
        <TextField
          label="Owner"
          kind="verbatim"
          placeholder="Team or person"
          maxLength={MAX_OWNER_LENGTH}
          value={owner}
          onChangeText={text => onValuesChange({disposition, owner: text})}
          error={hasOwnerError ? OWNER_REQUIRED_MESSAGE : undefined}
          hint={
            unownedCount === 0
              ? 'Leave empty to keep the owner of each decision.'
              : `${formatCount(unownedCount, 'decision has', 'decisions have')} no owner yet.`
          }
        />
        {increaseCount > 0 && (
          <PlateBanner
            tone="accent"
            icon={KeyRound}
            title={`Includes ${formatCount(increaseCount, 'partition increase')}`}
            message="Adding partitions moves keys and cannot be undone."
            plateId={PLATE_IDS.addingPartitions}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
