import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getForegroundColor, RADIUS, useColors} from '../theme';
import type {ForegroundColor} from '../theme';

export type IconComponent = LucideIcon;

type IconProps = {icon: IconComponent; size?: number; color?: ForegroundColor};

/** Decorative: the adjacent text or the enclosing control supplies the label. */
function UnmemoizedIcon({icon: Glyph, size = 20, color = 'muted'}: IconProps): ReactNode {
  const colors = useColors();
  return <Glyph size={size} color={getForegroundColor(colors, color)} style={styles.icon} />;
}

export const Icon = memo(UnmemoizedIcon);

export function IconTile({icon}: {icon: IconComponent}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, {backgroundColor: colors.tones.accent.background}]}>
      <Icon icon={icon} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {flexShrink: 0},
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
