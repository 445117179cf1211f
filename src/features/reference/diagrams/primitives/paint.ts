import {createContext, useContext} from 'react';
import type {PathProps} from 'react-native-svg';
import {useColors} from '../../../../ui/theme';
import type {Tone} from '../../../../ui/theme';

const THUMBNAIL_STROKE_SCALE = 2.25;

/** A thumbnail omits labels and widens strokes. */
export const IsThumbnailContext = createContext(false);

type Variant = 'tinted' | 'solid' | 'dashed';
export type Paint = {tone?: Tone; variant?: Variant};

/** The initial of a tone is its tinted cell, the capital its solid cell, and "." an empty cell. */
export const CELL_PAINTS: Record<string, Paint> = {
  '.': {tone: 'neutral', variant: 'dashed'},
  n: {tone: 'neutral'},
  a: {tone: 'accent'},
  l: {tone: 'low'},
  m: {tone: 'medium'},
  c: {tone: 'critical'},
  A: {tone: 'accent', variant: 'solid'},
  L: {tone: 'low', variant: 'solid'},
  M: {tone: 'medium', variant: 'solid'},
  C: {tone: 'critical', variant: 'solid'},
};

export const DASH_PATTERN = [3, 3];

export function useStrokeScale(): number {
  return useContext(IsThumbnailContext) ? THUMBNAIL_STROKE_SCALE : 1;
}

export function usePaintProps({tone = 'accent', variant = 'tinted'}: Paint): PathProps {
  const {fill, background} = useColors().tones[tone];
  const outline = {stroke: fill, strokeWidth: useStrokeScale()};
  switch (variant) {
    case 'solid':
      return {fill};
    case 'dashed':
      return {...outline, fill: 'none', strokeOpacity: 0.6, strokeDasharray: DASH_PATTERN};
    case 'tinted':
      return {...outline, fill: background, strokeOpacity: tone === 'neutral' ? 0.3 : 0.9};
  }
}
