import {createStore} from 'zustand/vanilla';
import type {Observable} from '../../src/service/device';

export interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const store = createStore<Value>(() => initialValue);
  return {
    getValue: store.getState,
    subscribe: store.subscribe,
    setValue: value => store.setState(value, true),
  };
}
