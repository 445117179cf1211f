import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Layers from 'lucide-react-native/icons/layers';
import Server from 'lucide-react-native/icons/server';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type {ReactNode} from 'react';
import type {ImportNeed} from '../../../importers/formats/types';
import {Icon} from '../../../ui/controls/Icon';
import type {IconComponent} from '../../../ui/controls/Icon';
import {Text} from '../../../ui/controls/Text';
import {Touchable} from '../../../ui/controls/Touchable';
import {Row} from '../../../ui/layout/flex';
import {createStyleHook, createSurfaceStyle, RADIUS, SPACING} from '../../../ui/theme';
import type {NeedStatus} from './needStatus';

export const NEED_DETAILS: Record<
  ImportNeed,
  {label: string; icon: IconComponent; purpose: string}
> = {
  topics: {label: 'Topics', icon: Layers, purpose: 'Partitions, replicas and retention, from:'},
  lag: {label: 'Lag', icon: TrendingDown, purpose: 'Lag and rates for recovery, from:'},
  traffic: {label: 'Traffic', icon: Activity, purpose: 'Peaks and daily curves, from:'},
  brokers: {label: 'Brokers', icon: Server, purpose: 'Racks, replicas and sizes, from:'},
};

type NeedTileProps = {status: NeedStatus; isSelected: boolean; onPress: () => void};

export function NeedTile({
  status: {need, isLacking, text},
  isSelected,
  onPress,
}: NeedTileProps): ReactNode {
  const styles = useStyles();
  const {label, icon} = NEED_DETAILS[need];
  const statusColor = isLacking ? 'muted' : 'low';
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${text}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Row gap="sm">
        <Icon icon={icon} size={18} color={isSelected ? 'accent' : 'muted'} />
        <Text variant="bodyStrong" color={isSelected ? 'accent' : 'default'} isCompact>
          {label}
        </Text>
      </Row>
      <Row gap="xs">
        <Icon icon={isLacking ? CircleDashed : Check} size={14} color={statusColor} />
        <Text variant="caption" color={statusColor} isNumeric isCompact>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    ...createSurfaceStyle(colors, RADIUS.control),
  },
  selectedTile: {borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}`},
}));
