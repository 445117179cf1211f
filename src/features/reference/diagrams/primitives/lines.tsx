import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {useColors} from '../../../../ui/theme';
import type {Tone} from '../../../../ui/theme';
import {createArrowheadPath, createPolylinePath} from './geometry';
import {Label} from './labels';
import type {LabelStyle} from './labels';
import {DASH_PATTERN, useStrokeScale} from './paint';

type StrokeStyle = {tone?: Tone; width?: number; isDashed?: boolean};

/** `points` alternates x and y coordinates. */
export type LineProps = StrokeStyle & {points: number[]};

export function Stroke({
  path,
  tone = 'neutral',
  width = 1.25,
  isDashed,
}: StrokeStyle & {path: string}): ReactNode {
  const colors = useColors();
  const strokeScale = useStrokeScale();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.tones[tone].fill}
      strokeWidth={width * strokeScale}
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      strokeLinecap={isDashed ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

export function Area({
  path,
  tone,
  opacity = 0.15,
}: {
  path: string;
  tone: Tone;
  opacity?: number;
}): ReactNode {
  return <Path d={path} fill={useColors().tones[tone].fill} fillOpacity={opacity} />;
}

export function Line({points, ...style}: LineProps): ReactNode {
  return <Stroke path={createPolylinePath(points)} {...style} />;
}

export function Arrow({points, ...style}: LineProps): ReactNode {
  return <Stroke path={createPolylinePath(points) + createArrowheadPath(points)} {...style} />;
}

type LinksProps = StrokeStyle & {
  top: number;
  bottom: number;
  pairs: [topX: number, bottomX: number][];
};

export function Links({top, bottom, pairs, ...style}: LinksProps): ReactNode {
  const middle = (top + bottom) / 2;
  const paths = pairs.map(
    ([topX, bottomX]) =>
      `M${topX} ${top}C${topX} ${middle} ${bottomX} ${middle} ${bottomX} ${bottom}`,
  );
  return <Stroke path={paths.join('')} {...style} />;
}

export function Cross({x, y}: {x: number; y: number}): ReactNode {
  return <Stroke path={`M${x - 4} ${y - 4}l8 8m0 -8l-8 8`} tone="critical" width={2} />;
}

type BracketProps = {left: number; right: number; y: number; label: string; tone?: Tone};

/** Marks a horizontal range, with `label` below it. */
export function Bracket({left, right, y, label, tone}: BracketProps): ReactNode {
  return (
    <>
      <Stroke path={`M${left + 2} ${y}v4H${right - 2}v-4`} tone={tone} width={1} />
      <Label x={(left + right) / 2} y={y + 15} text={label} tone={tone} />
    </>
  );
}

type MarkerProps = {
  x: number;
  fromY: number;
  toY: number;
  label: string;
  tone?: Tone;
  anchor?: LabelStyle['anchor'];
};

/** A dashed vertical line, with `label` beyond its `fromY` end. */
export function Marker({x, fromY, toY, label, tone, anchor}: MarkerProps): ReactNode {
  const labelY = fromY < toY ? fromY - 9 : fromY + 9;
  return (
    <>
      <Line points={[x, fromY, x, toY]} tone={tone} isDashed />
      <Label x={x} y={labelY} text={label} tone={tone ?? 'text'} anchor={anchor} />
    </>
  );
}
