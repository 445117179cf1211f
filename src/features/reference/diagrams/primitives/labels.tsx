import {useContext} from 'react';
import type {ReactNode} from 'react';
import {Text} from 'react-native-svg';
import {FONT_FAMILY, useColors} from '../../../../ui/theme';
import type {Tone} from '../../../../ui/theme';
import {createRange} from './geometry';
import {IsThumbnailContext} from './paint';

const FONT_SIZE = 10.5;
const LINE_HEIGHT = 13;
// Half of Inter's cap height. `alignmentBaseline` uses different font metrics on each platform.
const BASELINE_OFFSET = 3.8;

export type LabelStyle = {tone?: Tone | 'text'; anchor?: 'start' | 'middle' | 'end'};
type LabelProps = LabelStyle & {x: number; y: number; text: string};

/** `y` is the vertical center of the first line of `text`. */
export function Label({x, y, text, tone = 'neutral', anchor = 'middle'}: LabelProps): ReactNode {
  const colors = useColors();
  const isThumbnail = useContext(IsThumbnailContext);
  if (isThumbnail || text === '') {
    return null;
  }
  return text.split('\n').map((line, index) => (
    <Text
      key={index}
      x={x}
      y={y + BASELINE_OFFSET + index * LINE_HEIGHT}
      fill={tone === 'text' ? colors.text : colors.tones[tone].text}
      fontFamily={FONT_FAMILY.sans}
      fontSize={FONT_SIZE}
      fontWeight="500"
      textAnchor={anchor}
    >
      {line}
    </Text>
  ));
}

type LabelsProps = Omit<LabelProps, 'text'> & {texts: string[]; stepX?: number; stepY?: number};

/** Evenly spaced labels, such as the names of rows or columns. */
export function Labels(props: LabelsProps): ReactNode {
  const {x, y, texts, stepX = 0, stepY = 0, tone = 'text', anchor} = props;
  const style = {tone, anchor};
  return texts.map((text, index) => (
    <Label key={index} x={x + index * stepX} y={y + index * stepY} text={text} {...style} />
  ));
}

type CaptionProps = {text: string; y?: number; tone?: LabelStyle['tone']};

/** A label at the left edge of the canvas. */
export function Caption({text, y = 4, tone}: CaptionProps): ReactNode {
  return <Label x={0} y={y} text={text} tone={tone} anchor="start" />;
}

export function listPartitionLabels(partitionCount: number): string[] {
  return createRange(partitionCount).map(partition => `P${partition}`);
}

export function listOffsetLabels(offsetCount: number): string[] {
  return createRange(offsetCount).map(String);
}
