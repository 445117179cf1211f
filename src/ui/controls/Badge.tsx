import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../layout/flex';
import {RADIUS, SPACING, useColors} from '../theme';
import type {Tone} from '../theme';
import {Icon} from './Icon';
import type {IconComponent} from './Icon';
import {Text} from './Text';

type BadgeProps = {label: string; tone: Tone; icon?: IconComponent};

export function Badge({label, tone, icon}: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors.tones[tone].background}]}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} isCompact>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
