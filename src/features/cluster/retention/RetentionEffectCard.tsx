import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ClusterAnalysis} from '../../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import {getDiskFraction} from '../../../domain/cluster/diskStatus';
import type {RetentionEffect} from '../../../domain/cluster/retentionEffect';
import type {Topic} from '../../../domain/schemas';
import {exceedsLimit} from '../../../domain/tolerance';
import {listDiskCaveats} from '../../../presentation/cluster/caveats';
import {getBrokerName} from '../../../presentation/cluster/clusterFormatting';
import {listDiskChanges} from '../../../presentation/cluster/retentionText';
import {CaveatList} from '../../../records/CaveatList';
import {BrokerBarRow} from '../../../ui/charts/BrokerBarRow';
import {Card} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';

type RetentionEffectCardProps = {analysis: ClusterAnalysis; topic: Topic; effect: RetentionEffect};

/** Each broker's disk before and after the proposed retention of `topic`, fullest first. */
export function RetentionEffectCard({
  analysis,
  topic,
  effect,
}: RetentionEffectCardProps): ReactNode {
  const {cluster, assumptions} = analysis.model;
  const isTyped = hasTypedCountsOnly(cluster);
  const changes = useMemo(
    () => listDiskChanges(analysis, topic, effect),
    [analysis, topic, effect],
  );
  const caveats = useMemo(() => listDiskCaveats(analysis), [analysis]);
  const maxBytes = Math.max(
    1,
    ...changes.flatMap(change => [change.beforeBytes, change.afterBytes]).filter(Number.isFinite),
  );
  const labelLength = Math.max(...changes.map(({load}) => String(load.broker.id).length));
  const valueLength = Math.max(...changes.map(({text}) => text.length));

  return (
    changes.length > 0 && (
      <Section
        title={
          effect.total.freedBytes > 0
            ? 'Disk now and afterwards'
            : 'Disk once steady, before and after'
        }
      >
        <Card>
          <Column gap="xs" style={styles.rows}>
            {changes.map(({load, beforeBytes, afterBytes, text}) => (
              <BrokerBarRow
                key={load.broker.id}
                label={isTyped ? 'Each' : String(load.broker.id)}
                valueText={text}
                accessibilityLabel={`${getBrokerName(load.broker, cluster)}: ${text}`}
                labelLength={labelLength}
                valueLength={valueLength}
                fraction={afterBytes / (load.diskBytes ?? maxBytes)}
                backgroundFraction={beforeBytes / (load.diskBytes ?? maxBytes)}
                limitFraction={load.diskBytes && assumptions.diskLimit}
                tone={
                  exceedsLimit(getDiskFraction(load, afterBytes) ?? 0, assumptions.diskLimit)
                    ? 'high'
                    : 'accent'
                }
              />
            ))}
          </Column>
          <CaveatList caveats={caveats} />
        </Card>
      </Section>
    )
  );
}

const styles = StyleSheet.create({rows: {paddingVertical: SPACING.sm}});
