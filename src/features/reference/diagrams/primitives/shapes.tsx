import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import type {Tone} from '../../../../ui/theme';
import {createRange, createRectanglePath} from './geometry';
import {Label} from './labels';
import {CELL_PAINTS, usePaintProps} from './paint';
import type {Paint} from './paint';

const CELL_GAP = 3;
const STACK_OPACITIES = [0.35, 0.55, 0.78, 1];

// Each SVG element is a native view, so rectangles with the same paint share one path.
function Shape({paths, opacity, ...paint}: Paint & {paths: string[]; opacity?: number}): ReactNode {
  return <Path d={paths.join('')} fillOpacity={opacity} {...usePaintProps(paint)} />;
}

function createCellPath(
  x: number,
  y: number,
  step: number,
  height: number,
  gap = CELL_GAP,
): string {
  return createRectanglePath(x + gap / 2, y, step - gap, height);
}

type BoxProps = Paint & {x: number; y: number; width: number; height?: number; label?: string};

export function Box({
  x,
  y,
  width,
  height = 22,
  label = '',
  tone = 'accent',
  variant,
}: BoxProps): ReactNode {
  return (
    <>
      <Shape paths={[createRectanglePath(x, y, width, height)]} tone={tone} variant={variant} />
      <Label x={x + width / 2} y={y + height / 2} text={label} tone={tone} />
    </>
  );
}

type NodeProps = Paint & {x: number; y: number; radius?: number; label?: string};

export function Node({
  x,
  y,
  radius = 13,
  label = '',
  tone = 'accent',
  variant,
}: NodeProps): ReactNode {
  const paintProps = usePaintProps({tone, variant});
  return (
    <>
      <Circle cx={x} cy={y} r={radius} {...paintProps} />
      <Label x={x} y={y} text={label} tone={tone} />
    </>
  );
}

type CellsProps = {
  x?: number;
  y: number;
  /** One `CELL_PAINTS` key per cell. A space skips a cell, and "/" starts the next row. */
  pattern: string;
  /** Distance between the centers of adjacent cells. */
  step?: number;
  height?: number;
  /** Labels of the cells in the first row. */
  labels?: string[];
};

/** A log, or a grid of equal cells. */
export function Cells({
  x = 0,
  y,
  pattern,
  step = 22,
  height = 22,
  labels = [],
}: CellsProps): ReactNode {
  const cells = pattern.split('/').flatMap((row, rowIndex) =>
    row.split('').map((paintKey, columnIndex) => ({
      paintKey,
      path: createCellPath(
        x + columnIndex * step,
        y + rowIndex * (height + CELL_GAP),
        step,
        height,
      ),
    })),
  );
  return (
    <>
      {Object.keys(CELL_PAINTS)
        .filter(paintKey => pattern.includes(paintKey))
        .map(paintKey => (
          <Shape
            key={paintKey}
            paths={cells.filter(cell => cell.paintKey === paintKey).map(cell => cell.path)}
            {...CELL_PAINTS[paintKey]}
          />
        ))}
      {labels.map((label, index) => (
        <Label
          key={index}
          x={x + (index + 0.5) * step}
          y={y + height / 2}
          text={label}
          tone={CELL_PAINTS[pattern.charAt(index)]?.tone}
        />
      ))}
    </>
  );
}

type BarsProps = Paint & {
  x?: number;
  baseline: number;
  step: number;
  gap?: number;
  heights: number[];
};

export function Bars({
  x = 0,
  baseline,
  step,
  gap,
  heights,
  tone,
  variant = 'solid',
}: BarsProps): ReactNode {
  const paths = heights.map((height, index) =>
    createCellPath(x + index * step, baseline - height, step, height, gap),
  );
  return <Shape paths={paths} tone={tone} variant={variant} />;
}

type BacklogsProps = {x?: number; y: number; step: number; partitionCount: number; tone: Tone};

/** One stack of unread records per partition, 41 units high. */
export function Backlogs({x = 0, y, step, partitionCount, tone}: BacklogsProps): ReactNode {
  return STACK_OPACITIES.map((opacity, level) => (
    <Shape
      key={level}
      paths={createRange(partitionCount).map(index =>
        createCellPath(x + index * step, y + level * 11, step, 8),
      )}
      tone={tone}
      variant="solid"
      opacity={opacity}
    />
  ));
}
