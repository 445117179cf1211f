import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import {Column} from '../layout/flex';
import {createStyleHook, MIN_TOUCH_SIZE, useColors} from '../theme';
import {Text} from './Text';

/** Fills the body of a screen during work. `fraction`, from 0 to 1, adds a progress bar. */
export function LoadingState({label, fraction}: {label: string; fraction?: number}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column isFlexible align="center" justify="center" gap="md">
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      <Text color="muted">{label}</Text>
      {fraction !== undefined && (
        <View style={styles.loadingBar}>
          <ProgressBar label={`${label}: progress`} fraction={fraction} />
        </View>
      )}
    </Column>
  );
}

/** Sits among a header's actions during work of unknown duration. */
export function BusyIndicator({label}: {label: string}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ActivityIndicator aria-label={label} color={colors.accent} style={styles.busyIndicator} />
  );
}

/** `fraction` is from 0 to 1. */
export function ProgressBar({label, fraction}: {label: string; fraction: number}): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <PaperProgressBar aria-label={label} progress={fraction} style={styles.track} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  loadingBar: {width: 200},
  busyIndicator: {width: MIN_TOUCH_SIZE},
  track: {height: 8, borderRadius: 4, backgroundColor: colors.accentMuted},
}));
