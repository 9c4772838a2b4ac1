import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The payload of one SEND or VIEW intent. Either `uri` or `text` is set. */
export type SharedPayload = {
  uri?: string;
  name?: string | null;
  mimeType?: string | null;
  byteCount?: number;
  text?: string;
};

export interface Spec extends TurboModule {
  /** Empties the native queue, oldest intent first. */
  takePayloads(): Promise<SharedPayload[]>;
}

// Codegen skips iOS for a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('IncomingShareAndroid');
