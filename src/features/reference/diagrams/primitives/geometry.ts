/** Diagram coordinates. One unit is 1 pt on a 320 pt screen. */
export const CANVAS = {width: 264, height: 160, margin: 12} as const;

const CORNER_RADIUS = 4;
const ARROWHEAD_LENGTH = 5;
const ARROWHEAD_RADIANS = 0.6;

export function createRange(count: number): number[] {
  return Array.from({length: count}, (_, index) => index);
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array.from({length: count}, () => value);
}

export function createRectanglePath(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(CORNER_RADIUS, width / 3, height / 3);
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}` +
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}` +
    `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}` +
    `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`
  );
}

/** `points` alternates x and y coordinates. */
export function createPolylinePath(points: number[]): string {
  return `M${points.slice(0, 2).join(' ')}L${points.slice(2).join(' ')}`;
}

/** Returns an open arrowhead that continues the last segment of `points`. */
export function createArrowheadPath(points: number[]): string {
  const [tailX = 0, tailY = 0, tipX = 0, tipY = 0] = points.slice(-4);
  const tailAngle = Math.atan2(tailY - tipY, tailX - tipX);
  return [tailAngle - ARROWHEAD_RADIANS, tailAngle + ARROWHEAD_RADIANS]
    .map(angle =>
      createPolylinePath([
        tipX,
        tipY,
        tipX + ARROWHEAD_LENGTH * Math.cos(angle),
        tipY + ARROWHEAD_LENGTH * Math.sin(angle),
      ]),
    )
    .join('');
}
