/** The workspace JSON would exceed the size that a restore accepts. */
export class ExportTooLargeError extends Error {
  readonly byteCount: number;
  readonly maxByteCount: number;

  constructor(byteCount: number, maxByteCount: number) {
    super(`Workspace JSON is too large: byteCount=${byteCount}, maxByteCount=${maxByteCount}`);
    this.name = 'ExportTooLargeError';
    this.byteCount = byteCount;
    this.maxByteCount = maxByteCount;
  }
}
