import { useEffect, useRef, useState } from 'react';

import type { ExportFile } from '@/platform/archive';
import type { ExportSummary } from '@/services/archive/exportArchive';
import type { ImportSummary } from '@/services/archive/planImport';
import { createProgressReporter, type ReportProgress } from '@/services/archive/progress';
import type { Archive } from '@/services/archive/readArchive';

import { usePlatform } from '../useAppServices';

export type ArchiveTaskName = 'export' | 'read' | 'import';

export type ArchiveState =
  | { status: 'idle' }
  | { status: 'running'; task: ArchiveTaskName; fraction: number }
  | { status: 'failed'; task: ArchiveTaskName; error: unknown }
  | { status: 'exported'; file: ExportFile; fileName: string; summary: ExportSummary }
  | { status: 'previewing'; archive: Archive; fileName: string; summary: ImportSummary }
  | { status: 'imported'; summary: ImportSummary };

/** `signal` aborts when the flow ends: on a completed import, a failure, a reset or unmounting. */
type ArchiveTask = (reportProgress: ReportProgress, signal: AbortSignal) => Promise<ArchiveState>;

interface ArchiveTaskRunner {
  state: ArchiveState;
  /** Does nothing while another task of the same flow is running. */
  runTask: (name: ArchiveTaskName, task: ArchiveTask) => Promise<void>;
  /** Cancels the running task and returns to the idle state. */
  resetFlow: () => void;
}

/** Runs the tasks of one export or import flow, and holds the state that they produce. */
export function useArchiveTask(): ArchiveTaskRunner {
  const { setKeepAwake } = usePlatform();
  const [state, setState] = useState<ArchiveState>({ status: 'idle' });
  const flowRef = useRef<AbortController>(null);
  const runningFlowRef = useRef<AbortController>(null);

  useEffect(() => () => flowRef.current?.abort(), []);

  // The system suspends the app when the screen turns off.
  useEffect(() => {
    if (state.status !== 'running') return;
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [state.status, setKeepAwake]);

  function endFlow(finalState: ArchiveState): void {
    flowRef.current?.abort();
    flowRef.current = null;
    setState(finalState);
  }

  async function runTask(name: ArchiveTaskName, task: ArchiveTask): Promise<void> {
    const flow = flowRef.current ?? new AbortController();
    if (runningFlowRef.current === flow) return;
    runningFlowRef.current = flow;
    flowRef.current = flow;

    const { signal } = flow;
    const showProgress = (fraction: number): void =>
      setState({ status: 'running', task: name, fraction });
    try {
      const nextState = await task(createProgressReporter(signal, showProgress), signal);
      // The report is shown even after a cancellation that arrived during the commit.
      if (nextState.status === 'imported') endFlow(nextState);
      else if (!signal.aborted) setState(nextState);
    } catch (error) {
      if (!signal.aborted) endFlow({ status: 'failed', task: name, error });
    }
    if (runningFlowRef.current === flow) runningFlowRef.current = null;
  }

  return { state, runTask, resetFlow: () => endFlow({ status: 'idle' }) };
}
