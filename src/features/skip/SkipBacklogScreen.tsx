import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {AppNavigation, ScreenProps} from '../../app/routes';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {createWorkload} from '../../domain/recovery/workload';
import type {Workload} from '../../domain/recovery/workload';
import {findSkipState} from '../../domain/skip/skipState';
import {formatClockTime} from '../../presentation/dateFormatting';
import {describeExclusion} from '../../presentation/decisions/changeText';
import {getStatusText} from '../../presentation/decisions/decisionText';
import {showUndoToast} from '../../records/undoToast';
import {saveGroup} from '../../store/commands/groups';
import {useWorkspaceQueries, useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useCloseWhenDeleted} from '../../ui/hooks/useCloseWhenDeleted';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Banner} from '../../ui/layout/Banner';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {Header} from '../../ui/layout/Header';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {SkipFields} from './SkipFields';
import {SkipResult} from './SkipResult';
import {useSkipForm} from './useSkipForm';

type SkipViewProps = {workload: Workload; header: ReactNode};

function openNewDecision(navigation: AppNavigation, recordId: string): void {
  navigation.replace('DecisionEditor', {entity: {entityType: 'group', entityId: recordId}});
}

function NewSkipView({workload, header}: SkipViewProps): ReactNode {
  const store = useWorkspaceStore();
  const navigation = useAppNavigation();
  const form = useSkipForm(workload);
  const [hasInvalidEntry, setHasInvalidEntry] = useState(false);
  const {runAction: proposeSkip, isPending} = useAsyncAction(
    'Could not save the skip',
    async () => {
      await saveGroup(store, {recordId: workload.group.id, fields: {proposedSkip: form.skip}});
      if (navigation.isFocused()) {
        openNewDecision(navigation, workload.group.id);
      }
    },
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Propose and log decision"
          isDisabled={form.skip === null || hasInvalidEntry}
          isLoading={isPending}
          onPress={proposeSkip}
        />
      }
    >
      <ScrollContent>
        <SkipFields workload={workload} form={form} onErrorChange={setHasInvalidEntry} />
        {form.skip && <SkipResult workload={workload} skip={form.skip} />}
        {form.skip === null && form.values.mode !== 'blockingMessage' && (
          <Banner
            tone="neutral"
            title="Nothing to skip"
            message="No unread message is known to be that old."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function ProposedSkipView({
  workload,
  header,
  state,
}: SkipViewProps & {state: ChangeState<'skip'>}): ReactNode {
  const store = useWorkspaceStore();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const {decision, change} = state;
  const recordId = workload.group.id;
  const {label, tone} = getStatusText(state);
  const {runAction: withdrawSkip} = useAsyncAction('Could not withdraw the skip', async () =>
    showUndoToast(
      await saveGroup(store, {recordId, fields: {proposedSkip: null}}),
      'Skip withdrawn',
    ),
  );

  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button label="Withdraw" variant="secondary" onPress={withdrawSkip} />
          {decision ? (
            <Button
              label="Open decision"
              onPress={() => navigation.replace('DecisionEditor', {recordId: decision.id})}
            />
          ) : (
            <Button label="Log decision" onPress={() => openNewDecision(navigation, recordId)} />
          )}
        </ButtonRow>
      }
    >
      <ScrollContent>
        <Banner
          tone={tone}
          title={label}
          message={`${describeExclusion(state) ?? `Counted from the snapshot of ${formatClockTime(change.proposedValue.capturedAt, now)}`}. Withdraw this skip to plan another.`}
        />
        <SkipResult workload={workload} skip={change.proposedValue} />
      </ScrollContent>
    </Screen>
  );
}

export function SkipBacklogScreen({route}: ScreenProps<'SkipBacklog'>): ReactNode {
  const queries = useWorkspaceQueries();
  const group = queries.getGroup(route.params.recordId);
  const workload = useMemo(
    () => group && createWorkload(group, queries, queries.getAssumptions()),
    [group, queries],
  );
  useCloseWhenDeleted(group === undefined, useAppNavigation().goBack);

  if (workload === undefined) {
    return null;
  }
  const header = <Header overline={workload.group.groupId} title="Skip backlog" />;
  const state = findSkipState(workload.group, queries);
  return state ? (
    <ProposedSkipView workload={workload} header={header} state={state} />
  ) : (
    <NewSkipView workload={workload} header={header} />
  );
}
