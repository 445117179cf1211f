import {memo} from 'react';
import type {ReactNode} from 'react';
import {Text as SvgText} from 'react-native-svg';
import type {ChartLabel} from '../../presentation/recovery/chartLabels';
import {FONT_FAMILY, useColors} from '../theme';

/** A step of a drag moves the curves, and seldom a label. */
const LabelText = memo(SvgText);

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
    <LabelText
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
    </LabelText>
  ));
}
