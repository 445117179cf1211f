import type {ReactNode} from 'react';
import type {TopicConflict} from '../../../importers/topics/topicConflicts';
import type {ParsedTopic} from '../../../importers/types';
import {formatCount} from '../../../presentation/formatting';
import {formatNames} from '../importText';
import {ChoiceCard} from './ChoiceCard';
import type {PreviewSectionProps} from './PreviewSectionProps';

const CAUSE_TEXTS: Record<TopicConflict['cause'], {question: string; finding: string}> = {
  namespace: {question: 'Which namespace?', finding: 'In several namespaces'},
  cluster: {question: 'Which cluster?', finding: 'In several clusters'},
  topicId: {question: 'Which description?', finding: 'Described with different topic ids'},
  partitionDecrease: {
    question: 'Which description?',
    finding: 'Described with different partition counts',
  },
};

type DescribedTopic = Pick<
  ParsedTopic,
  'name' | 'partitions' | 'replicationFactor' | 'topicResource'
>;

/** Describes the first of `topics`, which stands for the others. */
function describeFirstTopic([topic, nextTopic]: readonly DescribedTopic[]): string {
  const figures = [
    topic?.partitions && formatCount(topic.partitions, 'partition'),
    topic?.replicationFactor && formatCount(topic.replicationFactor, 'replica'),
    topic?.topicResource?.namespace && `in ${topic.topicResource.namespace}`,
  ];
  return `${nextTopic ? `${topic?.name}: ` : ''}${figures.filter(Boolean).join(' · ')}`;
}

/** Asks what holds for a topic, where the input conflicts with itself or with the workspace. */
export function ConflictQuestions({
  parsed,
  plan,
  options,
  onChangeOptions,
}: PreviewSectionProps): ReactNode {
  const {conflictOptionIndexes, keepsStoredTopics} = options;
  const unlistedNames = plan.parts.cluster?.unlistedTopicNames ?? [];
  const storedTopics = plan.storedConflicts.map(({stored}) => stored);
  return (
    <>
      {parsed.topicConflicts?.map((conflict, conflictIndex) => {
        const {question, finding} = CAUSE_TEXTS[conflict.cause];
        const names = conflict.options[0]?.topics.map(topic => topic.name) ?? [];
        return (
          <ChoiceCard
            key={conflictIndex}
            question={question}
            explanation={`${finding}: ${formatNames(names)}. A workspace has one topic of each name.`}
            choices={conflict.options.map(({label, topics}, value) => ({
              value,
              title: label,
              description: describeFirstTopic(topics),
            }))}
            value={conflictOptionIndexes?.[conflictIndex]}
            onChange={optionIndex =>
              onChangeOptions({
                conflictOptionIndexes: {...conflictOptionIndexes, [conflictIndex]: optionIndex},
                keepsStoredTopics: undefined,
              })
            }
          />
        );
      })}
      {storedTopics.length > 0 && (
        <ChoiceCard
          question={`Overwrite ${formatCount(storedTopics.length, 'stored topic')}?`}
          explanation={`Fewer partitions or another namespace than stored: ${formatNames(storedTopics.map(topic => topic.name))}. This input may be older, or from another cluster.`}
          choices={[
            {
              value: true,
              title: 'Keep what is stored',
              description: describeFirstTopic(storedTopics),
            },
            {
              value: false,
              title: 'Use this import',
              description: describeFirstTopic(plan.storedConflicts.map(({row}) => row)),
            },
          ]}
          value={keepsStoredTopics}
          onChange={value => onChangeOptions({keepsStoredTopics: value})}
        />
      )}
      {unlistedNames.length > 0 && (
        <ChoiceCard
          question={`${formatCount(unlistedNames.length, 'topic')} deleted from the cluster?`}
          explanation={`Not in these log directories: ${formatNames(unlistedNames)}.`}
          choices={[
            {
              value: false,
              title: 'No, the listing is partial',
              description: 'Keeps the stored sizes',
            },
            {
              value: true,
              title: 'Yes, deleted',
              description: 'Cluster and its plans leave that data out',
            },
          ]}
          value={options.areUnlistedTopicsDeleted}
          onChange={value => onChangeOptions({areUnlistedTopicsDeleted: value})}
        />
      )}
    </>
  );
}
