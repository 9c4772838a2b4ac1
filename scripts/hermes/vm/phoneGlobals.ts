// What the phone's Hermes and React Native provide and the older command-line VM lacks. Anything
// that the phone lacks must stay out, or the harness would hide a crash.
import {fromByteArray, toByteArray} from 'base64-js';
import {createUnicodeRegExp} from './unicodeRegExp';

function defineMissing(target: object, properties: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(properties)) {
    if (!(name in target)) {
      Object.defineProperty(target, name, {value, writable: true, configurable: true});
    }
  }
}

function getElementAt<Element>(this: ArrayLike<Element>, index = 0): Element | undefined {
  return this[index < 0 ? this.length + index : index];
}

function toLatin1Bytes(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

function decodeBase64(base64: string): string {
  const bytes = toByteArray(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

class Utf8Encoder {
  readonly encoding = 'utf-8';

  encode(text = ''): Uint8Array {
    return toLatin1Bytes(unescape(encodeURIComponent(text)));
  }
}

/** React Native's `URL` needs a native module. pdf.js uses the class only in `instanceof`. */
class UnavailableUrl {
  constructor() {
    throw new Error('URL cannot be constructed in the Hermes harness');
  }
}

function scheduleMicrotask(callback: (...args: unknown[]) => void, ...args: unknown[]): void {
  void Promise.resolve().then(() => callback(...args));
}

function settleAll(values: Iterable<unknown>): Promise<unknown[]> {
  return Promise.all(
    Array.from(values, promise =>
      Promise.resolve(promise).then(
        value => ({status: 'fulfilled', value}),
        (reason: unknown) => ({status: 'rejected', reason}),
      ),
    ),
  );
}

for (const {prototype} of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  defineMissing(prototype, {at: getElementAt});
}
defineMissing(Symbol, {asyncIterator: Symbol('Symbol.asyncIterator')});
defineMissing(Promise, {allSettled: settleAll});
// The command-line VM of Hermes V1 has only `console.log`.
defineMissing(console, {error: console.log, warn: console.log, info: console.log});
defineMissing(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  navigator: {product: 'ReactNative'},
  performance: {now: Date.now},
  queueMicrotask: scheduleMicrotask,
  URL: UnavailableUrl,
  TextEncoder: Utf8Encoder,
  atob: decodeBase64,
  btoa: (text: string) => fromByteArray(toLatin1Bytes(text)),
});
Object.assign(globalThis, {
  RegExp: createUnicodeRegExp(RegExp),
  // The VM's own version is a timer. React Native's is a microtask, which does not yield.
  setImmediate: scheduleMicrotask,
});

// React Native installs this same package.
const {AbortController, AbortSignal} = require('abort-controller/dist/abort-controller');
defineMissing(globalThis, {AbortController, AbortSignal});
