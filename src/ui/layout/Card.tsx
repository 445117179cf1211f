import {Children} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {Card as PaperCard} from 'react-native-paper';
import {MutedText} from '../controls/Text';
import {createStyleHook, createSurfaceStyle, RADIUS, SPACING} from '../theme';

type CardProps = {children: ReactNode; isPadded?: boolean; style?: StyleProp<ViewStyle>};

export function Card({children, isPadded = false, style}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <View style={[styles.content, isPadded && styles.padded, style]}>{children}</View>
    </PaperCard>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. Forms have many, so it avoids Paper's animated surface. */
export function CardList({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.map(Children.toArray(children).filter(Boolean), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

/** The only row of a `CardList` that has no items. */
export function CardNote({text}: {text: string}): ReactNode {
  const styles = useStyles();
  return <MutedText style={styles.note}>{text}</MutedText>;
}

type CardSegmentProps = {children: ReactNode; isFirst: boolean; isLast: boolean};

/** One row of a virtualized list whose rows together look like a `CardList`. */
export function CardSegment({children, isFirst, isLast}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: createSurfaceStyle(colors, RADIUS.card),
  content: {borderRadius: RADIUS.card - 1, overflow: 'hidden'},
  padded: {padding: SPACING.lg, gap: SPACING.md},
  note: {paddingHorizontal: SPACING.lg, paddingVertical: 14},
  clipped: {overflow: 'hidden'},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  segment: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstSegment: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
