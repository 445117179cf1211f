import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {getTopicHealth} from '../../../domain/cluster/health';
import type {HealthProblem} from '../../../domain/cluster/health';
import type {Topic} from '../../../domain/schemas';
import {compareNames} from '../../../domain/text';
import {
  describeHealthProblem,
  describeUnhealthyPartitions,
} from '../../../presentation/cluster/healthText';
import {Banner} from '../../../ui/layout/Banner';
import {PickerSheet} from '../../../ui/overlays/PickerSheet';

/** One banner for each kind of unhealthy partition. Each opens its topic, or a list of them. */
export function HealthBanners({problems}: {problems: readonly HealthProblem[]}): ReactNode {
  const navigation = useAppNavigation();
  const [openProblem, setOpenProblem] = useState<HealthProblem | null>(null);

  function openTopic(topic: Topic): void {
    navigation.navigate('TopicEditor', {recordId: topic.id});
  }

  function showProblem(problem: HealthProblem): void {
    const [topic, nextTopic] = problem.topics;
    if (topic !== undefined && nextTopic === undefined) {
      openTopic(topic);
    } else {
      setOpenProblem(problem);
    }
  }

  return (
    <>
      {problems.map(problem => {
        const notice = describeHealthProblem(problem);
        const action = {
          label: 'Show',
          accessibilityLabel: `Show: ${notice.title}`,
          onPress: () => showProblem(problem),
        };
        return <Banner key={problem.measure} {...notice} icon={ShieldAlert} action={action} />;
      })}
      {openProblem && (
        <PickerSheet
          title={describeHealthProblem(openProblem).title}
          noun="topics"
          items={openProblem.topics
            .slice()
            .sort((left, right) => compareNames(left.name, right.name))}
          selectedId={null}
          getDetails={topic => ({
            description: describeUnhealthyPartitions(
              openProblem.measure,
              getTopicHealth(topic)?.[openProblem.measure] ?? 0,
            ),
          })}
          onSelect={openTopic}
          onClose={() => setOpenProblem(null)}
        />
      )}
    </>
  );
}
