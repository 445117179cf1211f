import type {Tone} from './palette';

/** One large figure. Without a `tone` it has the color of text. */
export type HeadlineFigure = {
  label: string;
  amount: string;
  unit?: string;
  caption: string;
  tone?: Tone;
};

/** Splits "23.2 TB" into its amount and unit. */
export function splitAmount(text: string): Pick<HeadlineFigure, 'amount' | 'unit'> {
  const [, amount = text, unit] = /^(.*\d) ?(\D+)$/.exec(text) ?? [];
  return {amount, unit};
}
