type VerticalBounds = {top: number; bottom: number};

/** All values are window coordinates. */
type ScrollGeometry = {input: VerticalBounds; viewport: VerticalBounds; contentTop: number};

/** Room for one line of error text below the input. */
const BOTTOM_MARGIN = 32;

/**
 * Returns the scroll offset that shows `input` at the bottom of `viewport`. Returns null if `input`
 * needs no scrolling, or is taller than `viewport`, where scrolling could hide the caret.
 */
export function calculateInputScrollOffset({
  input,
  viewport,
  contentTop,
}: ScrollGeometry): number | null {
  const viewportHeight = viewport.bottom - viewport.top;
  const spareHeight = viewportHeight - (input.bottom - input.top);
  const requiredBottom = input.bottom + Math.min(BOTTOM_MARGIN, spareHeight);
  if (spareHeight < 0 || requiredBottom <= viewport.bottom) {
    return null;
  }
  return requiredBottom - contentTop - viewportHeight;
}
