import { useEffect, useRef, useState } from 'react';

import { useWakeLock } from '@/hooks/use-wake-lock';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { PICKER_FAILURE_MESSAGE, type Question } from './import-messages';
import { type VideoImportResult, importVideos } from './import-videos';

export type ImportState =
  | { phase: 'idle'; importErrors: string[] }
  | { phase: 'picking' }
  | { phase: 'checking'; fileIndex: number; fileCount: number };

interface ImportQuestion extends Question {
  submitAnswer(isConfirmed: boolean): void;
}

export interface VideoImport {
  state: ImportState;
  /** The import is suspended until this is answered. */
  question: ImportQuestion | null;
  /** Opens the picker. Resolves with null if an import is running or the screen has closed. */
  startImport(): Promise<VideoImportResult | null>;
  dismissErrors(): void;
}

const IDLE_STATE: ImportState = { phase: 'idle', importErrors: [] };

/** Picks videos and adds them to the project. Unmounting keeps the segments already added. */
export function useVideoImport(projectId: string, isInitiallyPicking: boolean): VideoImport {
  const services = useServices();
  const store = useRecordStore();
  const [state, setState] = useState<ImportState>(
    isInitiallyPicking ? { phase: 'picking' } : IDLE_STATE,
  );
  const [question, setQuestion] = useState<ImportQuestion | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useWakeLock(state.phase !== 'idle' && question === null);

  function askQuestion(text: Question, signal: AbortSignal): Promise<boolean> {
    return new Promise<boolean>((submitAnswer) => {
      if (signal.aborted) return submitAnswer(false);
      signal.addEventListener('abort', () => submitAnswer(false));
      setQuestion({ ...text, submitAnswer });
    }).finally(() => setQuestion(null));
  }

  async function pickAndImport(signal: AbortSignal): Promise<VideoImportResult> {
    const files = await services.mediaPicker
      .pickVideos()
      .catch((error: unknown) => logError('Picking videos', error));
    if (!files) return { addedSegments: [], importErrors: [PICKER_FAILURE_MESSAGE] };
    return importVideos(
      {
        services,
        store,
        projectId,
        signal,
        confirmPartialImport: (text) => askQuestion(text, signal),
      },
      files,
      (fileIndex) => setState({ phase: 'checking', fileIndex, fileCount: files.length }),
    );
  }

  async function startImport(): Promise<VideoImportResult | null> {
    if (controllerRef.current) return null;
    const { signal } = (controllerRef.current = new AbortController());
    setState({ phase: 'picking' });
    const result = await pickAndImport(signal);
    controllerRef.current = null;
    setState({ phase: 'idle', importErrors: result.importErrors });
    return signal.aborted ? null : result;
  }

  return { state, question, startImport, dismissErrors: () => setState(IDLE_STATE) };
}
