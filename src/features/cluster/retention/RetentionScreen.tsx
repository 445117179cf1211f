import {zodResolver} from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useAppNavigation} from '../../../app/routes';
import type {ScreenProps} from '../../../app/routes';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {calculateRetentionEffect} from '../../../domain/cluster/retentionEffect';
import {COMMON_RETENTION_HOURS} from '../../../domain/cluster/retentionRelief';
import {findEndangeredData, findRetentionDecrease} from '../../../domain/cluster/unreadData';
import type {Topic} from '../../../domain/schemas';
import {formatRetentionPeriod} from '../../../presentation/cluster/clusterFormatting';
import {
  describeCurrentLimits,
  describeRetentionFigures,
  describeUnreadData,
  PERMANENT_RETENTION_TEXT,
} from '../../../presentation/cluster/retentionText';
import {showUndoToast} from '../../../records/undoToast';
import {saveTopic} from '../../../store/commands/topics';
import {useWorkspaceQueries, useWorkspaceStore} from '../../../store/hooks';
import {HeadlineFigures} from '../../../ui/charts/HeadlineFigures';
import {Button, IconButton} from '../../../ui/controls/Button';
import {FilterChips} from '../../../ui/controls/FilterChips';
import {formatFieldNumber} from '../../../ui/forms/numberField';
import {NumberFieldRow} from '../../../ui/forms/NumberFieldRow';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {Banner} from '../../../ui/layout/Banner';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {CardList} from '../../../ui/layout/Card';
import {EmptyState} from '../../../ui/layout/EmptyState';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {AnalysisGate} from '../AnalysisGate';
import {RetentionEffectCard} from './RetentionEffectCard';
import {createRetentionFormValues, retentionFormSchema} from './retentionForm';

type RetentionFormProps = {
  header: ReactNode;
  analysis: ClusterAnalysis;
  topic: Topic;
  initialHours: number | undefined;
  initialBytes: number | undefined;
};

const PRESET_OPTIONS = COMMON_RETENTION_HOURS.filter(hours => hours >= 24)
  .map(hours => ({value: formatFieldNumber(hours), label: formatRetentionPeriod(hours)}))
  .reverse();

function DeletionBanner({topic}: {topic: Topic}): ReactNode {
  const queries = useWorkspaceQueries();
  const endangeredData = useMemo(() => findEndangeredData(topic, queries), [topic, queries]);
  const {hours, bytes} = findRetentionDecrease(topic, queries.getCluster());
  if (endangeredData !== undefined) {
    return (
      <Banner
        tone="critical"
        title="Excluded: it might delete unread data"
        message={describeUnreadData(endangeredData, hours)}
      />
    );
  }
  return (
    (hours ?? bytes) !== null && (
      <Banner tone="medium" title="This cannot be undone" message={PERMANENT_RETENTION_TEXT} />
    )
  );
}

function RetentionForm({
  header,
  analysis,
  topic,
  initialHours,
  initialBytes,
}: RetentionFormProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const {cluster, placements} = analysis.model;
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(retentionFormSchema),
    defaultValues: createRetentionFormValues(topic, initialHours, initialBytes),
  });
  const values = useWatch({control: form.control});
  const proposedTopic = useMemo(
    () => ({
      ...topic,
      proposedRetentionHours: null,
      proposedRetentionBytes: null,
      ...retentionFormSchema.safeParse(values).data,
    }),
    [topic, values],
  );
  const effect = useMemo(
    () => calculateRetentionEffect(proposedTopic, cluster, placements.get(proposedTopic.id)),
    [proposedTopic, cluster, placements],
  );
  const leaveScreen = useDiscardConfirmation(form.formState.isDirty);
  const saveAction = useAsyncAction('Could not save', (navigate?: () => void) =>
    form.handleSubmit(async fields => {
      showUndoToast(await saveTopic(store, {recordId: topic.id, fields}), 'Saved as proposed');
      leaveScreen(navigate);
    })(),
  );

  function openDecision(): void {
    navigation.replace('DecisionEditor', {entity: {entityType: 'topic', entityId: topic.id}});
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Log decision"
        variant="secondary"
        onPress={() => saveAction.runAction(openDecision)}
      />
      <Button
        label="Save as proposed"
        isLoading={saveAction.isPending}
        onPress={saveAction.runAction}
      />
    </ButtonRow>
  );
  const proposedHours = proposedTopic.proposedRetentionHours ?? 0;
  const periodText = proposedHours >= 24 ? `That is ${formatRetentionPeriod(proposedHours)}. ` : '';
  const currentLimits = describeCurrentLimits(topic, cluster);

  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <ScrollContent>
          <CardList>
            <HeadlineFigures figures={describeRetentionFigures(effect)} />
            <NumberFieldRow
              name="proposedRetentionHours"
              label="Keep for"
              kind="decimal"
              unit="h"
              placeholder="Same"
              hint={`${periodText}Now ${currentLimits.timeText}.`}
            />
          </CardList>
          <FilterChips
            options={PRESET_OPTIONS}
            value={values.proposedRetentionHours ?? ''}
            onChange={text =>
              form.setValue('proposedRetentionHours', text, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
          <DeletionBanner topic={proposedTopic} />
          <CardList>
            <NumberFieldRow
              name="proposedRetentionBytes"
              label="Size limit per partition"
              kind="decimal"
              unit="GB"
              placeholder="Same"
              hint={`Now ${currentLimits.sizeText}.`}
            />
          </CardList>
          {effect && <RetentionEffectCard analysis={analysis} topic={topic} effect={effect} />}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

export function RetentionScreen({route}: ScreenProps<'Retention'>): ReactNode {
  const {recordId, retentionHours, retentionBytes} = route.params;
  const navigation = useAppNavigation();
  const topic = useWorkspaceQueries().getTopic(recordId);
  const header = (
    <Header overline={topic?.name} title="Retention">
      <IconButton
        icon={Pencil}
        label="Edit topic"
        onPress={() => navigation.replace('TopicEditor', {recordId})}
      />
    </Header>
  );
  return (
    <AnalysisGate header={header}>
      {analysis =>
        topic === undefined ? (
          <Screen header={header}>
            <EmptyState title="This topic was deleted" message="Go back to choose another one." />
          </Screen>
        ) : (
          <RetentionForm
            header={header}
            analysis={analysis}
            topic={topic}
            initialHours={retentionHours}
            initialBytes={retentionBytes}
          />
        )
      }
    </AnalysisGate>
  );
}
