import type {ReactNode} from 'react';
import type {Tone} from '../../../../ui/theme';
import {CANVAS, createPolylinePath} from './geometry';
import {Label} from './labels';
import {Area, Line, Stroke} from './lines';
import type {LineProps} from './lines';
import {Node} from './shapes';

const PLOT_LEFT = 32;
const PLOT_BOTTOM = 138;

/** The horizontal axis, with `ticks` spaced evenly from `left` to the right edge. */
export function TimeAxis({left = PLOT_LEFT, ticks}: {left?: number; ticks: string[]}): ReactNode {
  const lastIndex = ticks.length - 1;
  const step = (CANVAS.width - left) / lastIndex;
  const tickPaths = ticks.map((_, index) => `M${left + index * step} ${PLOT_BOTTOM}v4`);
  return (
    <>
      <Stroke path={`M${left} ${PLOT_BOTTOM}H${CANVAS.width}${tickPaths.join('')}`} width={0.75} />
      {ticks.map((tick, index) => (
        <Label
          key={index}
          x={left + index * step}
          y={PLOT_BOTTOM + 14}
          text={tick}
          anchor={index === lastIndex ? 'end' : 'middle'}
        />
      ))}
    </>
  );
}

export function GridLine({y, label}: {y: number; label: string}): ReactNode {
  return (
    <>
      <Line points={[PLOT_LEFT, y, CANVAS.width, y]} width={0.25} />
      <Label x={PLOT_LEFT - 5} y={y} text={label} anchor="end" />
    </>
  );
}

type SeriesProps = LineProps & {baseline?: number};

/** A chart line. Unless it is dashed, the area between it and `baseline` is tinted. */
export function Series({
  points,
  tone = 'accent',
  isDashed,
  baseline = PLOT_BOTTOM,
}: SeriesProps): ReactNode {
  return (
    <>
      {!isDashed && (
        <Area path={`${createPolylinePath(points)}V${baseline}H${points[0]}Z`} tone={tone} />
      )}
      <Line points={points} tone={tone} width={2} isDashed={isDashed} />
    </>
  );
}

export function Point(props: {x: number; y: number; tone?: Tone}): ReactNode {
  return <Node radius={3.5} variant="solid" {...props} />;
}
