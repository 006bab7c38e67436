import throttle from 'lodash.throttle';
import { useEffect, useRef, useState } from 'react';
import { useApplication } from '../../../app/useApplication';
import { useHaptics } from '../../../app/useHaptics';
import { usePaywall } from '../../../components/hooks/usePaywall';
import {
  ProRequiredError,
  UnsupportedSizeError,
} from '../../../export/export-errors';
import { exportFilm, type ExportProgress } from '../../../export/export-film';
import type { ExportPlan } from '../../../export/export-plan';
import {
  type ProgressSummary,
  ProgressTracker,
} from '../../../export/progress-tracker';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Film } from '../../../project/schema/film';
import { StorageFullError } from '../../../services/file-system';
import { waitForForeground } from '../wait-for-foreground';

const PROGRESS_INTERVAL_MS = 150;

export type ExportFailure = 'storageFull' | 'unsupportedSize' | 'unknown';

type JobState =
  | { status: 'idle' | 'starting' }
  | { status: 'running'; progress: ProgressSummary }
  | { status: 'succeeded'; film: Film }
  | { status: 'failed'; failure: ExportFailure };

interface ExportJob {
  state: JobState;
  /** If the export needs Pro, this opens the Paywall and continues after a purchase. */
  startExport: (plan: ExportPlan) => void;
  cancelExport: () => void;
  dismissFailure: () => void;
}

function classifyFailure(error: unknown): ExportFailure {
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  return error instanceof UnsupportedSizeError ? 'unsupportedSize' : 'unknown';
}

export function useExportJob(): ExportJob {
  const application = useApplication();
  const language = useLanguage();
  const openPaywall = usePaywall();
  const triggerHaptic = useHaptics();
  const [state, setState] = useState<JobState>({ status: 'idle' });
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function handleFailure(error: unknown, plan: ExportPlan): void {
    if (error instanceof ProRequiredError) {
      setState({ status: 'idle' });
      openPaywall(
        () => startExport(plan),
        error.itemNames.map(name => name[language]),
      );
      return;
    }
    const failure = classifyFailure(error);
    if (failure === 'unknown') {
      console.error('exportFilm failed', error);
    }
    setState({ status: 'failed', failure });
  }

  async function startExport(plan: ExportPlan): Promise<void> {
    if (activeController.current !== null) {
      return;
    }
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const tracker = new ProgressTracker(plan);
    const onProgress = throttle((report: ExportProgress) => {
      const progress = tracker.summarizeProgress(report, performance.now());
      setState({ status: 'running', progress });
    }, PROGRESS_INTERVAL_MS);

    setState({ status: 'starting' });
    try {
      const film = await exportFilm(application, plan, {
        signal,
        onProgress,
        waitForForeground,
      });
      triggerHaptic('success');
      setState({ status: 'succeeded', film });
    } catch (error) {
      if (signal.aborted) {
        setState({ status: 'idle' });
      } else {
        handleFailure(error, plan);
      }
    } finally {
      onProgress.cancel();
      activeController.current = null;
    }
  }

  return {
    state,
    startExport,
    cancelExport: () => activeController.current?.abort(),
    dismissFailure: () => setState({ status: 'idle' }),
  };
}
