import {TextDecoder} from '@exodus/bytes/encoding.js';

// Hermes has no TextDecoder. jschardet and pdf.js construct one when they load.
if (!('TextDecoder' in globalThis)) {
  Object.defineProperty(globalThis, 'TextDecoder', {
    value: TextDecoder,
    writable: true,
    configurable: true,
  });
}
