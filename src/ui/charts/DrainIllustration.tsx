import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook, SPACING} from '../theme';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const FILLED_CELL_COUNTS = [8, 6, 3, 1];

/** Rows of messages that get shorter from top to bottom. */
export function DrainIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.grid}>
      {FILLED_CELL_COUNTS.map(filledCount => (
        <View key={filledCount} style={styles.row}>
          {COLUMN_INDEXES.map(columnIndex => (
            <View
              key={columnIndex}
              style={[
                styles.cell,
                columnIndex < filledCount && [styles.filledCell, {opacity: 1 - columnIndex / 11}],
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  grid: {width: '80%', maxWidth: 264, gap: 6, marginBottom: SPACING.xl},
  row: {flexDirection: 'row', gap: 6},
  cell: {flex: 1, aspectRatio: 1, borderRadius: 6, backgroundColor: colors.border},
  filledCell: {backgroundColor: colors.accent},
}));
