import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LagBars} from '../../../presentation/recovery/lagBars';
import {CaptionText, Text} from '../../../ui/controls/Text';
import {Row} from '../../../ui/layout/flex';
import {SPACING, useColors} from '../../../ui/theme';
import {CHART_HEIGHT} from './DrainChart';

const MAX_WIDE_BAR_COUNT = 16;

function UnmemoizedLagBarChart({bars, caption, summary}: LagBars): ReactNode {
  const {tones} = useColors();
  const gap = bars.length > MAX_WIDE_BAR_COUNT ? 2 : 6;
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Row isFlexible align="stretch" justify="center" style={{gap}}>
        {bars.map(({heightRatio, tone, label}, index) => (
          <View key={index} style={styles.column}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {height: `${heightRatio * 100}%`, backgroundColor: tones[tone].fill},
                ]}
              />
            </View>
            {label !== null && (
              <Text
                variant="tabLabel"
                color="muted"
                align="center"
                isNumeric
                isCompact
                style={styles.label}
              >
                {label}
              </Text>
            )}
          </View>
        ))}
      </Row>
      <CaptionText align="center" isCompact style={styles.label}>
        {caption}
      </CaptionText>
    </View>
  );
}

export const LagBarChart = memo(UnmemoizedLagBarChart);

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT, marginHorizontal: SPACING.lg, marginBottom: 6, paddingTop: 6},
  column: {flex: 1, maxWidth: 56},
  track: {flex: 1, justifyContent: 'flex-end'},
  bar: {minHeight: 3, borderRadius: 3},
  label: {flexShrink: 0, paddingTop: 2},
});
