import type {Tone} from '../palette';

/** `y` is the text baseline; `anchor` is the SVG `text-anchor` at `x`. */
export type ChartLabel = {text: string; x: number; y: number; anchor: 'middle' | 'end'; tone: Tone};

const LABEL_GAP = 8;

/** Returns an upper bound for Inter and for the usual sans-serif fallback fonts. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const wideCharacterCount = text.replace(/[^mM→]/g, '').length;
  const narrowCharacterCount = text.replace(/[^ .,iltr]/g, '').length;
  return (text.length * 0.66 + wideCharacterCount * 0.3 - narrowCharacterCount * 0.28) * fontSize;
}

/**
 * Shifts centered labels along their row until they lie between 0 and `width` without overlap.
 * `labels` is in ascending order of `x`.
 */
export function separateLabels(
  labels: readonly ChartLabel[],
  width: number,
  fontSize: number,
): ChartLabel[] {
  let remainingWidth = -LABEL_GAP;
  for (const label of labels) {
    remainingWidth += estimateTextWidth(label.text, fontSize) + LABEL_GAP;
  }
  let minLeft = 0;
  return labels.map(label => {
    const labelWidth = estimateTextWidth(label.text, fontSize);
    const left = Math.max(minLeft, Math.min(label.x - labelWidth / 2, width - remainingWidth));
    minLeft = left + labelWidth + LABEL_GAP;
    remainingWidth -= labelWidth + LABEL_GAP;
    return {...label, x: left + labelWidth / 2};
  });
}
