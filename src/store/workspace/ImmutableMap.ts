import {copyArray} from './copyArray';

/**
 * An immutable map whose update copies an array, which is far faster on Hermes than copying a
 * `Map`. All versions share `indexesByKey`; that is safe because its entries never change.
 */
export class ImmutableMap<Value> {
  private constructor(
    private readonly indexesByKey: Map<string, number>,
    private readonly values: readonly (Value | undefined)[],
    readonly size: number,
  ) {}

  static createEmpty<Value>(): ImmutableMap<Value> {
    return new ImmutableMap<Value>(new Map(), [], 0);
  }

  get(key: string): Value | undefined {
    const index = this.indexesByKey.get(key);
    return index === undefined ? undefined : this.values[index];
  }

  listValues(): Value[] {
    return this.values.filter(value => value !== undefined);
  }

  /** An undefined value in `changes` deletes its key. Returns this map if `changes` is empty. */
  applyChanges(changes: ReadonlyMap<string, Value | undefined>): ImmutableMap<Value> {
    if (changes.size === 0) {
      return this;
    }
    const {indexesByKey} = this;
    const values = copyArray(this.values);
    let {size} = this;
    changes.forEach((value, key) => {
      let index = indexesByKey.get(key);
      if (index === undefined) {
        index = indexesByKey.size;
        indexesByKey.set(key, index);
      }
      if (values[index] !== undefined) {
        size -= 1;
      }
      if (value !== undefined) {
        size += 1;
      }
      values[index] = value;
    });
    return new ImmutableMap(indexesByKey, values, size);
  }
}
