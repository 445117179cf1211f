import type {ReactNode} from 'react';
import type {Tone} from '../../../../ui/theme';
import {Caption, Label} from './labels';
import {Arrow, Line} from './lines';
import {Box} from './shapes';

type Span = [left: number, right: number, tone: Tone | 'empty', label?: string];
type LaneProps = {y: number; height?: number; label?: string; spans: Span[]};

/** One row of a timeline. */
export function Lane({y, height = 20, label = '', spans}: LaneProps): ReactNode {
  return (
    <>
      <Caption y={y + height / 2} text={label} tone="text" />
      {spans.map(([left, right, tone, spanLabel]) => (
        <Box
          key={left}
          x={left + 1}
          y={y}
          width={right - left - 2}
          height={height}
          label={spanLabel}
          tone={tone === 'empty' ? 'neutral' : tone}
          variant={tone === 'empty' ? 'dashed' : 'tinted'}
        />
      ))}
    </>
  );
}

type LifelineProps = {x: number; label: string; width?: number; bottom?: number};

/** One participant of a sequence diagram. */
export function Lifeline({x, label, width = 56, bottom = 158}: LifelineProps): ReactNode {
  return (
    <>
      <Line points={[x, 20, x, bottom]} width={0.5} />
      <Box x={x - width / 2} y={0} width={width} height={20} tone="neutral" />
      <Label x={x} y={10} text={label} tone="text" />
    </>
  );
}

type MessageProps = {fromX: number; toX: number; y: number; label?: string; tone?: Tone};

/** A horizontal arrow with `label` above it. */
export function Message({fromX, toX, y, label = '', tone}: MessageProps): ReactNode {
  return (
    <>
      <Arrow points={[fromX, y, toX, y]} tone={tone} width={1.5} />
      <Label x={(fromX + toX) / 2} y={y - 9} text={label} tone={tone} />
    </>
  );
}
