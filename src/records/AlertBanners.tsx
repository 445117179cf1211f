import type {ReactNode} from 'react';
import {useAppNavigation} from '../app/routes';
import type {Finding} from '../domain/findings/findings';
import {listUnlinkedTopicNames} from '../domain/workspace/subscriptions';
import {ALERT_DETAILS} from '../presentation/findings/findingLabels';
import {describeAlert} from '../presentation/findings/findingText';
import {PLATE_IDS} from '../presentation/plateIds';
import {useCurrentTime} from '../ui/hooks/useCurrentTime';
import {Banner, PlateBanner} from '../ui/layout/Banner';
import {ALERT_STYLES} from './alertStyles';

/** One banner per alert, each with its next step or the plate that explains it. */
export function AlertBanners({finding}: {finding: Finding}): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  return finding.alerts.map(alert => {
    const {label, plateId} = ALERT_DETAILS[alert];
    const bannerProps = {
      ...ALERT_STYLES[alert],
      title: label,
      message: describeAlert(alert, finding, now),
    };

    if (alert === 'unlinkedTopic' && finding.entityType === 'group') {
      const [initialName] = listUnlinkedTopicNames(finding.group);
      const action = {
        label: 'Add topic',
        onPress: () => navigation.navigate('TopicEditor', {initialName}),
      };
      return <Banner key={alert} {...bannerProps} action={action} />;
    }
    if (alert === 'needsData' && finding.entityType === 'topic') {
      return <PlateBanner key={alert} {...bannerProps} plateId={PLATE_IDS.sizingPartitions} />;
    }
    return plateId === null ? (
      <Banner key={alert} {...bannerProps} />
    ) : (
      <PlateBanner key={alert} {...bannerProps} plateId={plateId} />
    );
  });
}
