/** Reaches the states that depend on stored data, through the preview's IndexedDB. */

/** Stores `settings` before the first launch. */
export function seedSettings(page, settings) {
  return page.addInitScript(entries => {
    const request = indexedDB.open('fovea-records');
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('records');
      entries.forEach(([name, value]) => store.put(JSON.stringify(value), `setting:${name}`));
    };
  }, Object.entries(settings));
}

/** Replaces the value of every record whose key matches `keyPattern`. */
export function overwriteRecords(page, keyPattern, value) {
  return page.evaluate(
    ([pattern, newValue]) =>
      new Promise(resolve => {
        indexedDB.open('fovea-records').onsuccess = ({target}) => {
          const store = target.result.transaction('records', 'readwrite').objectStore('records');
          store.transaction.oncomplete = () => resolve();
          store.getAllKeys().onsuccess = ({target: {result: keys}}) =>
            keys.filter(key => pattern.test(key)).forEach(key => store.put(newValue, key));
        };
      }),
    [keyPattern, value],
  );
}

/** Makes IndexedDB obey `setStorageFault`, in this and every later launch. */
export function installStorageFaults(page) {
  return page.addInitScript(() => {
    for (const [method, keyArgumentIndex] of [
      ['get', 0],
      ['put', 1],
    ]) {
      const runRequest = IDBObjectStore.prototype[method];
      IDBObjectStore.prototype[method] = function runFaultyRequest(...args) {
        const fault = JSON.parse(sessionStorage.getItem('storageFault'));
        if (fault?.method !== method || !new RegExp(fault.keys).test(args[keyArgumentIndex])) {
          return runRequest.apply(this, args);
        }
        if (fault.effect === 'fail') {
          throw new Error(`Injected storage failure: method=${method}`);
        }
        if (fault.effect === 'full') {
          throw new DOMException('Injected storage failure', 'QuotaExceededError');
        }
        // Neither this request nor this transaction ever fires an event.
        Object.defineProperty(this, 'transaction', {value: {}, configurable: true});
        return {};
      };
    }
  });
}

/** `fault` is null, or has a `method` (get, put), `keys` and an `effect` (fail, full, stall). */
export function setStorageFault(page, fault) {
  const json = JSON.stringify(fault && {...fault, keys: fault.keys.source});
  return page.evaluate(value => sessionStorage.setItem('storageFault', value), json);
}
