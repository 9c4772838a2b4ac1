import {useEffect, useState} from 'react';
import {StorageFullError} from '../../../domain/errors';
import type {ExportedPdf, ExportRequest} from '../../../exporter/exportPdf';
import {useServices} from '../../../store/AppContext';
import {runExport} from '../domain/runExport';

export type ExportFailure = 'storageFull' | 'unknown';

type ExportState =
  | {status: 'running'; progress: number}
  | {status: 'finished'; pdf: ExportedPdf}
  | {status: 'failed'; failure: ExportFailure};

const INITIAL_STATE: ExportState = {status: 'running', progress: 0};

/** Runs `request` with the screen awake. Leaving the screen cancels it. */
export function useExport(request: ExportRequest): [ExportState, () => void] {
  const services = useServices();
  const [state, setState] = useState<ExportState>(INITIAL_STATE);
  const isRunning = state.status === 'running';

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const update = (nextState: ExportState) => signal.aborted || setState(nextState);
    const onProgress = (progress: number) => update({status: 'running', progress});
    // A locked phone suspends the app, and the export with it.
    services.keepAwake.setKeepAwake(true);
    runExport(request, services, {signal, onProgress}).then(
      pdf => update({status: 'finished', pdf}),
      (error: unknown) => {
        const failure = error instanceof StorageFullError ? 'storageFull' : 'unknown';
        update({status: 'failed', failure});
      },
    );
    return () => {
      controller.abort();
      services.keepAwake.setKeepAwake(false);
    };
  }, [isRunning, request, services]);

  return [state, () => setState(INITIAL_STATE)];
}
