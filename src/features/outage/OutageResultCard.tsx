import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {OutageEstimate} from '../../domain/outage/estimateOutage';
import {attachUnits} from '../../domain/text';
import {HeadlineFigures} from '../../ui/charts/HeadlineFigures';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {Card} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useColors} from '../../ui/theme';
import {OutageChart} from './OutageChart';
import {listOutageFigures} from './outageText';
import type {OutageVerdict} from './outageText';

type OutageResultCardProps = {estimate: OutageEstimate; verdict: OutageVerdict; hasChart: boolean};

export function OutageResultCard({
  estimate,
  verdict: {title, message, tone},
  hasChart,
}: OutageResultCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card>
      <HeadlineFigures figures={listOutageFigures(estimate, tone)} />
      {hasChart && <OutageChart estimate={estimate} tone={tone} />}
      <Row
        accessible
        gap="sm"
        style={[styles.verdict, {backgroundColor: colors.tones[tone].background}]}
      >
        <Icon icon={tone === 'low' ? CircleCheck : TriangleAlert} size={18} color={tone} />
        <Column isFlexible>
          <Text aria-live="polite" variant="secondaryStrong" color={tone} isCompact>
            {attachUnits(title)}
          </Text>
          <Text variant="secondary" isCompact>
            {attachUnits(message)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // It has room for a message of two lines, so that a step does not move the controls below.
  verdict: {minHeight: 70, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
