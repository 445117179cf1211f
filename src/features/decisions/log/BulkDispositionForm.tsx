import KeyRound from 'lucide-react-native/icons/key-round';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {
  allowsBulkDisposition,
  isOwnerMissing,
  OWNER_REQUIRED_MESSAGE,
} from '../../../domain/decisions/decisionRules';
import {listHeldChanges} from '../../../domain/decisions/decisionStatus';
import {isPermanentChange} from '../../../domain/decisions/entityChanges';
import {groupByKey} from '../../../domain/groupByKey';
import {MAX_OWNER_LENGTH} from '../../../domain/limits';
import type {Decision, Disposition} from '../../../domain/schemas';
import {describeChangeInContext} from '../../../presentation/decisions/changeText';
import {formatCount, formatTruncatedList} from '../../../presentation/formatting';
import {PLATE_IDS} from '../../../presentation/plateIds';
import {saveDispositions} from '../../../store/commands/decisions';
import type {DispositionUpdate} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {TextField} from '../../../ui/forms/fields';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {waitForPaint} from '../../../ui/hooks/waitForPaint';
import {Banner, PlateBanner} from '../../../ui/layout/Banner';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {showSuccessToast} from '../../../ui/overlays/toast';
import {DispositionField} from '../DispositionField';
import {useFinalConfirmation} from '../useFinalConfirmation';

const MAX_LISTED_COUNT = 3;

export type BulkDispositionValues = {disposition: Disposition | null; owner: string};

type BulkDispositionFormProps = {
  decisions: readonly Decision[];

  values: BulkDispositionValues;
  onValuesChange: (values: BulkDispositionValues) => void;
  onBack: () => void;
  onSaved: () => void;
};

function PermanentChangeBanners({decisions}: {decisions: readonly Decision[]}): ReactNode {
  const changes = useMemo(
    () => decisions.flatMap(listHeldChanges).filter(isPermanentChange),
    [decisions],
  );
  const increaseCount = changes.filter(({field}) => field === 'partitions').length;
  const otherChanges = changes.filter(({field}) => field !== 'partitions');
  return (
    <>
      {increaseCount > 0 && (
        <PlateBanner
          tone="accent"
          icon={KeyRound}
          title={`Includes ${formatCount(increaseCount, 'partition increase')}`}
          message="Adding partitions moves keys and cannot be undone."
          plateId={PLATE_IDS.addingPartitions}
        />
      )}
      {otherChanges.length > 0 && (
        <Banner
          tone="high"
          title={`Includes ${formatCount(otherChanges.length, 'change')} that cannot be undone`}
          message={`${formatTruncatedList(
            otherChanges.map(change => describeChangeInContext(change, null)),
            MAX_LISTED_COUNT,
          )}.`}
        />
      )}
    </>
  );
}

export function BulkDispositionForm({
  decisions: selectedDecisions,
  values,
  onValuesChange,
  onBack,
  onSaved,
}: BulkDispositionFormProps): ReactNode {
  const store = useWorkspaceStore();
  const confirmIfFinal = useFinalConfirmation();
  const {disposition, owner} = values;
  const [decisions, skippedTitles] = useMemo(() => {
    const groups = groupByKey(selectedDecisions, decision =>
      allowsBulkDisposition(decision, disposition ?? 'proposed'),
    );
    return [groups.get(true) ?? [], groups.get(false)?.map(({title}) => `“${title}”`) ?? []];
  }, [selectedDecisions, disposition]);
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
          title={formatCount(selectedDecisions.length, 'decision')}
          overline="Set owner and disposition"
          onBack={onBack}
        />
      }
      footer={
        <Button
          label="Save"
          isDisabled={disposition === null || hasOwnerError || decisions.length === 0}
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
        {skippedTitles.length > 0 && (
          <Banner
            tone="medium"
            title={`${formatCount(skippedTitles.length, 'decision stays', 'decisions stay')} open`}
            message={`Values changed after the text of ${formatTruncatedList(skippedTitles, MAX_LISTED_COUNT)} was written. Open each to see the difference and accept it.`}
          />
        )}
        <PermanentChangeBanners decisions={decisions} />
      </ScrollContent>
    </Screen>
  );
}
