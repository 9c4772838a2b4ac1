import '../../textDecoderPolyfill';

import {ReadableStream} from 'web-streams-polyfill';

/** Non-enumerable, like a built-in: pdf.js refuses to start if `for...in` lists a polyfill. */
function defineIfMissing(target: object, name: string, value: unknown): void {
  if (!(name in target)) {
    Object.defineProperty(target, name, {value, writable: true, configurable: true});
  }
}

function getOrInsertComputed<Key, Value>(
  this: Map<Key, Value>,
  key: Key,
  computeValue: (key: Key) => Value,
): Value | undefined {
  if (!this.has(key)) {
    this.set(key, computeValue(key));
  }
  return this.get(key);
}

/** Not from `@exodus/bytes`, which delegates to this method when it exists and would recurse. */
function toHex(this: Uint8Array): string {
  return Array.from(this, byte => byte.toString(16).padStart(2, '0')).join('');
}

function createResolvers() {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, {resolve, reject}));
  return {promise, ...resolvers};
}

function tryCallback(callback: (...args: unknown[]) => unknown, ...args: unknown[]) {
  return new Promise(resolve => resolve(callback(...args)));
}

/** pdf.js constructs one at load, and uses the methods only to draw and to trace image masks. */
class EmptyDomMatrix {}

defineIfMissing(globalThis, 'DOMMatrix', EmptyDomMatrix);
defineIfMissing(globalThis, 'ReadableStream', ReadableStream);

defineIfMissing(Map.prototype, 'getOrInsertComputed', getOrInsertComputed);
defineIfMissing(Uint8Array.prototype, 'toHex', toHex);
// Hermes has these two. Node 20 does not.
defineIfMissing(Promise, 'withResolvers', createResolvers);
defineIfMissing(Promise, 'try', tryCallback);
