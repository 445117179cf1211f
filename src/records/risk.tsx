import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getRiskBand} from '../domain/findings/risk';
import type {Tone} from '../presentation/palette';
import {Icon} from '../ui/controls/Icon';
import {Text} from '../ui/controls/Text';
import {Row} from '../ui/layout/flex';
import {createStyleHook, RADIUS, SPACING, useColors} from '../ui/theme';

type ScoreBadgeProps = {
  score: number;
  size?: 'small' | 'large';
  /** Draws a low score in neutral colors, so that a record with alerts does not look healthy. */
  hasAlerts?: boolean;
};

function UnmemoizedScoreBadge({
  score,
  size = 'small',
  hasAlerts = false,
}: ScoreBadgeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const band = getRiskBand(score);
  const tone = band === 'low' && hasAlerts ? 'neutral' : band;
  return (
    <Text
      role="img"
      aria-label={`Score ${score}, ${band}`}
      variant={size === 'large' ? 'heading' : 'secondaryStrong'}
      color={tone}
      align="center"
      isNumeric
      isCompact
      style={[styles.badge, styles[size], {backgroundColor: colors.tones[tone].background}]}
    >
      {score}
    </Text>
  );
}

export const ScoreBadge = memo(UnmemoizedScoreBadge);

type RiskChangeProps = Omit<ScoreBadgeProps, 'score'> & {
  currentScore: number;
  proposedScore: number;
};

export function RiskChange({
  currentScore,
  proposedScore,
  ...badgeProps
}: RiskChangeProps): ReactNode {
  return (
    <Row gap={badgeProps.size === 'large' ? 'sm' : 'xs'}>
      <ScoreBadge score={currentScore} {...badgeProps} />
      {proposedScore < currentScore && <Icon icon={ArrowDownRight} size={18} color="low" />}
      {proposedScore === currentScore && <Icon icon={ArrowRight} size={18} />}
      {proposedScore > currentScore && <Icon icon={ArrowUpRight} size={18} color="critical" />}
      <ScoreBadge score={proposedScore} {...badgeProps} />
    </Row>
  );
}

type ShareBarProps = {segments: readonly {count: number; label: string; tone: Tone}[]};

/** Each segment's share of the records. */
export function ShareBar({segments}: ShareBarProps): ReactNode {
  const styles = useStyles();
  const {tones, border} = useColors();
  const populatedSegments = segments.filter(({count}) => count > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={segments.map(({count, label}) => `${count} ${label}`).join(', ')}
      style={[styles.bar, populatedSegments.length === 0 && styles.emptyBar]}
    >
      {populatedSegments.map(({count, label, tone}) => (
        <View
          key={label}
          style={[
            styles.barSegment,
            {flexGrow: count, backgroundColor: tone === 'neutral' ? border : tones[tone].fill},
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {flexShrink: 0, paddingHorizontal: SPACING.xs},
  small: {minWidth: 36, paddingVertical: SPACING.xs, borderRadius: RADIUS.badge},
  large: {minWidth: 40, paddingVertical: 9, borderRadius: RADIUS.control},
  bar: {height: 7, flexDirection: 'row', gap: 3, borderRadius: 4},
  emptyBar: {backgroundColor: colors.surfaceMuted},
  barSegment: {minWidth: 7, borderRadius: 4},
}));
