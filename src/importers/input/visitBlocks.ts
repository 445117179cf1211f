import {runPasses} from '../../tasks/passes';
import type {Pass} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';

/** Calls `visitBlock` with each consecutive block of `bytes`, as an incremental task. */
export function visitBlocks(
  bytes: Uint8Array,
  blockLength: number,
  visitBlock: (block: Uint8Array, isLast: boolean) => void,
): IncrementalTask<void> {
  let offset = 0;
  const visitNextBlock: Pass = () => {
    const block = bytes.subarray(offset, offset + blockLength);
    offset += blockLength;
    const isLast = offset >= bytes.length;
    visitBlock(block, isLast);
    return isLast ? 1 : offset / bytes.length;
  };
  return runPasses([visitNextBlock]);
}
