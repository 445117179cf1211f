import type {PLATE_IDS, PlateId} from '../../../presentation/plateIds';

export type PlateKey = keyof typeof PLATE_IDS;

export type ReferencePlate = {
  id: PlateId;
  title: string;
  category: string;
  /** Common terms for the plate's subject, which search also matches. */
  keywords?: string[];
  /** Paragraphs separated by blank lines. Backticks delimit inline code. */
  body: string;
  /** Key of the diagram component in `DIAGRAMS`. */
  imageAsset: PlateKey;
  /** Text alternative of the diagram for screen readers. */
  diagramSummary: string;
  takeaway: string;
  /** A formula, settings or a shell command. Lines of up to 36 characters fit a 320 pt screen. */
  codeLines?: string[];
  ruleOfThumb: string;
  relatedIds: PlateId[];
};

/**
 * A plate as written in a category file, with `body` indented and hard-wrapped. Keep `body` ASCII:
 * Hermes stores a string with any other character as UTF-16, which doubles its bytecode size.
 */
export type PlateSource = Omit<ReferencePlate, 'id' | 'category' | 'imageAsset'> & {key: PlateKey};
