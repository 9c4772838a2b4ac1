import {v4 as createUuid} from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. Ids only need to be unique on one device, so `Math.random` suffices. */
export function createId(): string {
  return createUuid({
    random: Uint8Array.from({length: UUID_BYTE_COUNT}, () => Math.random() * 256),
  });
}
