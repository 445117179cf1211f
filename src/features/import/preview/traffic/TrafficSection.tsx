import {useState} from 'react';
import type {ReactNode} from 'react';
import type {PlannedTopicTraffic, TrafficOptions} from '../../../../importers/plan/traffic/types';
import {formatCount, formatNumber} from '../../../../presentation/formatting';
import {usePagedItems} from '../../../../records/usePagedItems';
import {SearchField} from '../../../../ui/controls/SearchField';
import {Banner} from '../../../../ui/layout/Banner';
import {CardList, CardNote} from '../../../../ui/layout/Card';
import {Column} from '../../../../ui/layout/flex';
import {RowContent} from '../../../../ui/layout/ListRow';
import {CardSection, Section} from '../../../../ui/layout/Section';
import type {PreviewSectionProps} from '../PreviewSectionProps';
import {AmbiguousSeriesQuestion} from './AmbiguousSeriesQuestion';
import {TopicTrafficRow} from './TopicTrafficRow';
import {TrafficQuestions} from './TrafficQuestions';

const INITIAL_TOPIC_COUNT = 8;
const INITIAL_UNMATCHED_COUNT = 3;

function TopicTrafficList({topics}: {topics: readonly PlannedTopicTraffic[]}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const {visibleItems, showMoreRow} = usePagedItems(
    topics.filter(topic => topic.topicName.toLowerCase().includes(searchTerm)),
    INITIAL_TOPIC_COUNT,
  );
  return (
    <Section title="Peak and step of each series">
      <Column gap="sm">
        {topics.length > INITIAL_TOPIC_COUNT && (
          <SearchField
            label={`Search ${formatCount(topics.length, 'topic')}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <CardList>
          {visibleItems.map(topic => (
            <TopicTrafficRow key={topic.topicName} topic={topic} />
          ))}
          {visibleItems.length === 0 && <CardNote text="No topic matches the search." />}
          {showMoreRow}
        </CardList>
      </Column>
    </Section>
  );
}

function UnmatchedNameList({names}: {names: readonly string[]}): ReactNode {
  const {visibleItems, showMoreRow} = usePagedItems(names, INITIAL_UNMATCHED_COUNT);
  return (
    <CardSection title={`No matching topic · ${formatNumber(names.length)} left out`}>
      {visibleItems.map(name => (
        <RowContent key={name} title={name} color="muted" isName />
      ))}
      {showMoreRow}
    </CardSection>
  );
}

export function TrafficSection({
  parsed: {metrics},
  plan,
  options,
  onChangeOptions,
}: PreviewSectionProps): ReactNode {
  const {traffic} = plan.parts;
  if (metrics === undefined || traffic === undefined) {
    return null;
  }
  const trafficOptions = options.traffic ?? {};
  const changeOptions = (patch: TrafficOptions): void =>
    onChangeOptions({traffic: {...trafficOptions, ...patch}});
  const sumQuestion = traffic.ambiguousSeries && (
    <AmbiguousSeriesQuestion
      series={traffic.ambiguousSeries}
      value={trafficOptions.ambiguousPartKind}
      onChange={ambiguousPartKind => changeOptions({ambiguousPartKind})}
    />
  );
  // The peaks are those of the sums, so they stay hidden until the sums are confirmed.
  if (sumQuestion && trafficOptions.ambiguousPartKind !== 'brokers') {
    return <>{sumQuestion}</>;
  }
  const hasMatch = traffic.topics.length > 0 || traffic.questions.length > 0;
  return (
    <>
      {sumQuestion}
      {hasMatch ? (
        <TrafficQuestions
          metrics={metrics}
          plan={traffic}
          options={trafficOptions}
          onChange={changeOptions}
        />
      ) : (
        traffic.unmatchedNames.length > 0 && (
          <Banner
            tone="critical"
            title="No series matches a topic"
            message="Metrics have no partition counts. Import the topics first, then this file."
          />
        )
      )}
      {traffic.unmatchedNames.length > 0 && <UnmatchedNameList names={traffic.unmatchedNames} />}
      {traffic.topics.length > 0 && <TopicTrafficList topics={traffic.topics} />}
    </>
  );
}
