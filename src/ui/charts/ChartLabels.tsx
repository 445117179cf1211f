import type {ReactNode} from 'react';
import {Text as SvgText} from 'react-native-svg';
import type {ChartLabel} from '../../presentation/recovery/chartLabels';
import {FONT_FAMILY, useColors} from '../theme';

/** The axis and marker labels of a chart, inside its `Svg`. */
export function ChartLabels({
  labels,
  fontSize,
}: {
  labels: readonly ChartLabel[];
  fontSize: number;
}): ReactNode {
  const {tones} = useColors();
  return labels.map(({text, x, y, anchor, tone}, index) => (
    <SvgText
      key={index}
      x={x}
      y={y}
      textAnchor={anchor}
      fill={tones[tone].text}
      fontFamily={FONT_FAMILY.sans}
      fontSize={fontSize}
      fontWeight="500"
    >
      {text}
    </SvgText>
  ));
}
