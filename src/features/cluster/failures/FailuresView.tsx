import {useCallback, useMemo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import type {ScrollViewInstance} from 'react-native';
import {useAppNavigation} from '../../../app/routes';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import type {StoppedTopic} from '../../../domain/cluster/failureDraft';
import {simulateFailures} from '../../../domain/cluster/failures';
import type {Failure} from '../../../domain/cluster/failures';
import {listFailureCaveats} from '../../../presentation/cluster/caveats';
import {
  countStoppedPartitions,
  describeBusiestSurvivor,
  describeStoppedPartitions,
  describeStoppedTopics,
  getFailureName,
} from '../../../presentation/cluster/failureText';
import {formatCount} from '../../../presentation/formatting';
import {CaveatList} from '../../../records/CaveatList';
import {useTask} from '../../../store/useTask';
import {runTaskInSlices} from '../../../tasks/runTask';
import type {SliceOptions} from '../../../tasks/runTask';
import {HeadlineFigures} from '../../../ui/charts/HeadlineFigures';
import {LoadingState} from '../../../ui/controls/progress';
import {Field, SelectButton} from '../../../ui/forms/fields';
import {Banner} from '../../../ui/layout/Banner';
import {Card} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';
import {ScrollContent} from '../../../ui/layout/Screen';
import {Section} from '../../../ui/layout/Section';
import {PickerSheet} from '../../../ui/overlays/PickerSheet';
import {MissingDataSection} from '../MissingDataSection';
import {RackRepairCard} from '../moves/moveLinks';
import {PagedCardList} from '../PagedCardList';

type FailureOption = {id: string; name: string; failure: Failure};

/** Returns null until the first simulation ends, and the previous result during a later one. */
function useFailures(analysis: ClusterAnalysis): Failure[] | null {
  const runSimulation = useCallback(
    ({isCancelled}: SliceOptions) => runTaskInSlices(simulateFailures(analysis), {isCancelled}),
    [analysis],
  );
  return useTask(runSimulation).latestValue;
}

function StoppedTopicList({topics}: {topics: readonly StoppedTopic[]}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title="Affected topics">
      <PagedCardList
        items={topics}
        noun="topics"
        renderItem={stopped => (
          <ListRow
            key={stopped.topic.id}
            title={stopped.topic.name}
            isName
            description={describeStoppedPartitions(stopped)}
            onPress={() => navigation.navigate('TopicEditor', {recordId: stopped.topic.id})}
          />
        )}
      />
    </Section>
  );
}

export function FailuresView({analysis}: {analysis: ClusterAnalysis}): ReactNode {
  const failures = useFailures(analysis);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const caveats = useMemo(() => listFailureCaveats(analysis), [analysis]);
  const options = useMemo(
    () =>
      (failures ?? []).map((failure): FailureOption => {
        const name = getFailureName(failure, analysis.model.cluster);
        return {id: name, name, failure};
      }),
    [failures, analysis],
  );
  const selected = options.find(option => option.id === selectedId) ?? options[0];
  if (selected === undefined) {
    return <LoadingState label="Trying each failure" />;
  }
  const {failure} = selected;
  const stoppedCount = countStoppedPartitions(analysis);

  function selectOption(option: FailureOption): void {
    setSelectedId(option.id);
    scrollViewRef.current?.scrollTo({y: 0});
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <Field label="If this fails">
        <SelectButton
          label="If this fails"
          value={
            selected === options[0] && options.length > 1
              ? `${selected.name} · the worst case`
              : selected.name
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      <Card>
        <HeadlineFigures
          figures={[
            describeStoppedTopics(failure, analysis),
            describeBusiestSurvivor(failure, analysis),
          ]}
        />
        <CaveatList caveats={caveats} />
      </Card>
      {stoppedCount > 0 && (
        <Banner
          tone="critical"
          title={`${formatCount(stoppedCount, 'partition has', 'partitions have')} stopped already`}
          message="One is counted here only if this failure takes it offline."
        />
      )}
      {failure.topics.length > 0 && <StoppedTopicList key={selected.id} topics={failure.topics} />}
      {failure.topics.length > 0 && <RackRepairCard analysis={analysis} />}
      <MissingDataSection analysis={analysis} features={['racks', 'network']} />
      {options.length > 1 && (
        <Section title="All failures, worst first">
          <PagedCardList
            items={options}
            noun="failures"
            renderItem={option => (
              <ListRow
                key={option.id}
                title={option.name}
                description={describeStoppedPartitions(option.failure)}
                color={option === selected ? 'accent' : undefined}
                onPress={() => selectOption(option)}
              />
            )}
          />
        </Section>
      )}
      {isPickerOpen && (
        <PickerSheet
          title="Failures, worst first"
          noun="brokers and racks"
          items={options}
          selectedId={selected.id}
          getDetails={option => ({description: describeStoppedPartitions(option.failure)})}
          onSelect={selectOption}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollContent>
  );
}
