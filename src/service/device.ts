export type Unsubscribe = () => void;

/** A device value that can change while the app runs. */
export interface Observable<Value> {
  /** Returns the same reference until the value changes. */
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
}

export interface Clock {
  /** Wall-clock time, in milliseconds since the Unix epoch. */
  getEpochMs(): number;
  getMonotonicMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface ClipboardService {
  /** Returns an empty string when the clipboard has no text. */
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface KeepAwakeService {
  setKeepAwake(isEnabled: boolean): void;
}
