import type {ReactNode} from 'react';
import {attachUnits} from '../../domain/text';
import {Icon} from '../../ui/controls/Icon';
import type {IconComponent} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Column} from '../../ui/layout/flex';
import {createStyleHook, SPACING} from '../../ui/theme';

type SummaryAlertRowProps = {
  icon: IconComponent;
  title: string;
  description: string;
  onPress: () => void;
};

/** An alert that means data loss or an outage, at the bottom of the summary card. */
export function SummaryAlertRow({
  icon,
  title,
  description,
  onPress,
}: SummaryAlertRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${title}: ${description}`} onPress={onPress} style={styles.row}>
      <Icon icon={icon} size={18} color="critical" />
      <Column isFlexible>
        <Text variant="secondaryStrong" color="critical">
          {attachUnits(title)}
        </Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {description}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.tones.critical.background,
  },
}));
