/** Refusal of a whole input. `reason` and `remedy` are user-visible sentences. */
export class ImportError extends Error {
  readonly kind: 'unreadable' | 'tooLarge' | 'newerVersion';
  readonly reason: string;
  readonly remedy: string;

  constructor(kind: ImportError['kind'], reason: string, remedy: string) {
    super(`Import refused: kind=${kind}, reason=${reason}`);
    this.name = 'ImportError';
    this.kind = kind;
    this.reason = reason;
    this.remedy = remedy;
  }
}
