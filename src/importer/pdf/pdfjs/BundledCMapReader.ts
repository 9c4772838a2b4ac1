import {fromBase64} from '@exodus/bytes/base64.js';

/** Supplies the predefined CMaps, without which many CJK fonts yield no text. */
export class BundledCMapReader {
  async fetch({name}: {name: string}): Promise<{cMapData: Uint8Array; isCompressed: boolean}> {
    const base64ByName: Record<string, string> = require('../generated/cmaps.json');
    const base64 = base64ByName[name];
    if (base64 === undefined) {
      throw new Error(`Unknown CMap name: ${name}`);
    }
    return {cMapData: fromBase64(base64), isCompressed: true};
  }
}
