import type {RawBlock} from '../formatImporter';
import {checkLimit, MAX_HELD_BLOCK_COUNT} from '../shared/limits';

/** Passes blocks on, except inside an element whose end decides how they are written. */
export class BlockQueue {
  private readonly heldBlocks: RawBlock[] = [];
  /** For each open hold, the index of its first block. */
  private readonly startIndexes: number[] = [];

  constructor(private readonly addBlock: (block: RawBlock) => void) {}

  write(block: RawBlock): void {
    if (this.startIndexes.length === 0) {
      this.addBlock(block);
    } else {
      this.heldBlocks.push(block);
      checkLimit('held block count', this.heldBlocks.length, MAX_HELD_BLOCK_COUNT);
    }
  }

  /** Holds the following blocks until the matching `release` or `discard`. Holds can nest. */
  hold(): void {
    this.startIndexes.push(this.heldBlocks.length);
  }

  release(): void {
    this.startIndexes.pop();
    if (this.startIndexes.length === 0) {
      this.heldBlocks.splice(0).forEach(block => this.addBlock(block));
    }
  }

  discard(): void {
    this.heldBlocks.length = this.startIndexes.pop() ?? 0;
  }
}
