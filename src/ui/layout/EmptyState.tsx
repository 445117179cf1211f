import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Icon} from '../controls/Icon';
import type {IconComponent} from '../controls/Icon';
import {Text} from '../controls/Text';
import {SPACING, useColors} from '../theme';
import type {Tone} from '../theme';
import {Column} from './flex';
import {ScrollContent} from './Screen';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Artwork that is shown instead of an icon. */
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** Fills the body of a screen that is empty or has failed. It scrolls by itself. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Column align="center" gap="sm">
        {illustration}
        {icon && (
          <View style={[styles.iconTile, {backgroundColor: colors.tones[tone].background}]}>
            <Icon icon={icon} size={28} color={tone} />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </ScrollContent>
  );
}

type NoMatchStateProps = {noun: string; message?: string; onClear: () => void};

/** Replaces a list whose search or filter matches nothing. `noun` is plural. */
export function NoMatchState({
  noun,
  message = 'Try another search or filter.',
  onClear,
}: NoMatchStateProps): ReactNode {
  return (
    <EmptyState icon={SearchX} tone="neutral" title={`No matching ${noun}`} message={message}>
      <Button label={`Show all ${noun}`} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
  },
  iconTile: {padding: 18, marginBottom: SPACING.sm, borderRadius: 20},
  message: {maxWidth: '100%'},
});
