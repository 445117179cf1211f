import type {ReactNode} from 'react';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {formatNumber} from '../../presentation/formatting';
import {CardList} from '../../ui/layout/Card';
import {Section} from '../../ui/layout/Section';
import {DetailRow} from './DetailRow';
import {ESTIMATE_INPUT_FIELDS} from './estimateInputFields';

export function KnownValueList({group, topic}: {group: ConsumerGroup; topic: Topic}): ReactNode {
  const details = ESTIMATE_INPUT_FIELDS.flatMap(({name, label, unit = ''}) => {
    const value = group[name];
    return value === null ? [] : {label, value: `${formatNumber(value)} ${unit}`.trim()};
  });
  return (
    <Section title="Known so far">
      <CardList>
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
        <DetailRow label="Partitions" value={formatNumber(topic.partitions)} />
      </CardList>
    </Section>
  );
}
