import Share from 'lucide-react-native/icons/share';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ScreenProps} from '../../app/routes';
import {
  estimateOutage,
  findMissingOutageInput,
  findUnknownRetentionTopic,
} from '../../domain/outage/estimateOutage';
import type {OutagePlan} from '../../domain/outage/estimateOutage';
import {createOutageModel} from '../../domain/outage/outageModel';
import type {OutageModel} from '../../domain/outage/outageModel';
import {createWorkload, removeIncidentTarget} from '../../domain/recovery/workload';
import type {ConsumerGroup} from '../../domain/schemas';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {formatTopicNames} from '../../presentation/recovery/partitionText';
import {useServices} from '../../services/ServicesContext';
import {useWorkspaceQueries} from '../../store/hooks';
import {Button, IconButton} from '../../ui/controls/Button';
import {CaptionText} from '../../ui/controls/Text';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useCloseWhenDeleted} from '../../ui/hooks/useCloseWhenDeleted';
import {useLastDefinedValue} from '../../ui/hooks/useLastDefinedValue';
import {Banner} from '../../ui/layout/Banner';
import {Card} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {SPACING} from '../../ui/theme';
import {OutageChart} from './OutageChart';
import {OutageControls, OutageSettings} from './OutageControls';
import {createDefaultOutagePlan} from './outageFields';
import {OutageOptionList} from './OutageOptionList';
import {OutageResultCard} from './OutageResultCard';
import {describeOutageBasis, formatOutageVerdict, summarizeOutage} from './outageText';
import {useOutageOptions} from './useOutageOptions';

/** Body heights, at the standard text size, from which the result and its chart stay in view. */
const MIN_PINNED_RESULT_HEIGHT = 330;
const MIN_PINNED_CHART_HEIGHT = 560;

function MissingInputBanner({
  model,
  input,
}: {
  model: OutageModel;
  input: 'produceRate' | 'perConsumerRate';
}): ReactNode {
  const navigation = useAppNavigation();
  return input === 'produceRate' ? (
    <Banner
      tone="medium"
      title="Needs the traffic"
      message={`No produce rate is known for ${formatTopicNames(model.unknownRateTopicNames)}.`}
      action={{
        label: 'Import',
        accessibilityLabel: 'Import traffic',
        onPress: () =>
          navigation.navigate('Import', {
            isIncident: false,
            need: 'traffic',
            returnsToCaller: true,
          }),
      }}
    />
  ) : (
    <Banner
      tone="medium"
      title="Needs the rate per consumer"
      message="No consumer was measured at full speed. Enter below what one reads when it has a backlog."
    />
  );
}

function OutagePlanner({group}: {group: ConsumerGroup}): ReactNode {
  const queries = useWorkspaceQueries();
  const navigation = useAppNavigation();
  const {clock, shareService} = useServices();
  const {fontScale} = useWindowDimensions();
  const [openedAt] = useState(() => clock.getCurrentTime());
  const [edits, setEdits] = useState<Partial<OutagePlan>>({});
  const [bodyHeight, setBodyHeight] = useState(Infinity);

  const model = useMemo(
    () =>
      createOutageModel(
        removeIncidentTarget(createWorkload(group, queries, queries.getAssumptions())),
        openedAt.getTime(),
      ),
    [group, queries, openedAt],
  );
  const plan = useMemo(
    () => ({...createDefaultOutagePlan(model.workload, openedAt), ...edits}),
    [model, openedAt, edits],
  );
  const missingInput = findMissingOutageInput(model, plan);
  const estimate = useMemo(
    () => (missingInput === null ? estimateOutage(model, plan) : null),
    [missingInput, model, plan],
  );
  const options = useOutageOptions(estimate);
  const unknownRetentionTopicName = findUnknownRetentionTopic(model, queries.getCluster());
  const result = estimate && {
    estimate,
    verdict: formatOutageVerdict(estimate, unknownRetentionTopicName),
  };
  const summary = result && summarizeOutage(result.estimate, result.verdict, options);

  const {runAction: shareText} = useAsyncAction('Could not share the plan', (text: string) =>
    shareService.shareText(text),
  );

  const isResultPinned = bodyHeight >= MIN_PINNED_RESULT_HEIGHT * fontScale;
  const isChartPinned = bodyHeight >= MIN_PINNED_CHART_HEIGHT * fontScale;
  const controlProps = {
    workload: model.workload,
    plan,
    onChange: (changes: Partial<OutagePlan>) => setEdits(previous => ({...previous, ...changes})),
  };
  const resultCard = result ? (
    <OutageResultCard {...result} hasChart={isChartPinned} />
  ) : (
    missingInput && <MissingInputBanner model={model} input={missingInput} />
  );

  return (
    <Screen
      header={
        <Header overline={group.groupId} title="Plan an outage">
          {summary && (
            <IconButton
              icon={Share}
              label="Share outage plan"
              onPress={() => shareText(`${summary.title}\n${summary.rationale}`)}
            />
          )}
        </Header>
      }
      footer={
        <Button
          label="Log decision"
          isDisabled={summary === null}
          onPress={() => summary && navigation.navigate('DecisionEditor', {draft: summary})}
        />
      }
    >
      <Column isFlexible onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}>
        {isResultPinned && <View style={styles.pinnedResult}>{resultCard}</View>}
        <ScrollContent>
          {!isResultPinned && resultCard}
          <OutageControls {...controlProps} />
          {result && !isChartPinned && (
            <Card style={styles.chartCard}>
              <OutageChart estimate={result.estimate} tone={result.verdict.tone} />
            </Card>
          )}
          {estimate && (
            <OutageOptionList
              estimate={estimate}
              options={options}
              isRetentionKnown={unknownRetentionTopicName === null}
              onChange={controlProps.onChange}
            />
          )}
          <OutageSettings {...controlProps} />
          {estimate && (
            <CaptionText align="center">
              {describeOutageBasis(estimate)} {SHORT_DISCLAIMER}
            </CaptionText>
          )}
        </ScrollContent>
      </Column>
    </Screen>
  );
}

export function OutageScreen({route}: ScreenProps<'Outage'>): ReactNode {
  const storedGroup = useWorkspaceQueries().getGroup(route.params.recordId);
  const group = useLastDefinedValue(storedGroup);
  useCloseWhenDeleted(storedGroup === undefined, useAppNavigation().goBack);
  return group && <OutagePlanner group={group} />;
}

const styles = StyleSheet.create({
  pinnedResult: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs},
  chartCard: {paddingTop: SPACING.md},
});
