import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {onlyLacksData} from '../../domain/findings/findings';
import type {Finding} from '../../domain/findings/findings';
import {groupByKey} from '../../domain/groupByKey';
import type {ImportNeed} from '../../importers/formats/types';
import {formatCount} from '../../presentation/formatting';
import {ALERT_STYLES} from '../../records/alertStyles';
import {ListRow} from '../../ui/layout/ListRow';

type RecordNeed = Exclude<ImportNeed, 'brokers'>;

const NEED_TITLES: Record<RecordNeed, string> = {
  topics: 'Import topic descriptions',
  lag: 'Import a snapshot of the groups',
  traffic: 'Import traffic metrics',
};

function findImportNeed(finding: Finding): RecordNeed {
  if (finding.entityType === 'topic') {
    return finding.topic.replicationFactor === null ? 'topics' : 'traffic';
  }
  if (finding.alerts.includes('unlinkedTopic')) {
    return 'topics';
  }
  return finding.recovery.verdict.state.kind === 'unknownDeadline' ? 'traffic' : 'lag';
}

function lacksData(finding: Finding): boolean {
  return onlyLacksData(finding) || finding.alerts.includes('needsData');
}

/** Offers the one import that helps the most records. */
export function MissingDataRow({findings}: {findings: readonly Finding[]}): ReactNode {
  const navigation = useAppNavigation();
  const [mostCommonEntry] = useMemo(
    () =>
      Array.from(groupByKey(findings.filter(lacksData), findImportNeed)).sort(
        ([, left], [, right]) => right.length - left.length,
      ),
    [findings],
  );
  if (mostCommonEntry === undefined) {
    return null;
  }
  const [need, {length: recordCount}] = mostCommonEntry;
  return (
    <ListRow
      icon={ALERT_STYLES.needsData.icon}
      title={NEED_TITLES[need]}
      description={`${formatCount(recordCount, 'record lacks', 'records lack')} this data`}
      onPress={() => navigation.navigate('Import', {isIncident: false, need})}
    />
  );
}
