import { countRecords, type ArchiveRecords } from './archiveFormat';

/** Hermes has no workers, so a long task shares the JS thread with touches and rendering. */
const TIME_SLICE_MS = 50;
/** Copying a photo takes about as long as processing this many records. */
const PHOTO_COST_IN_RECORDS = 50;

/**
 * Reports the completed `fraction` of a task, from 0 to 1. Awaiting it yields to the event loop
 * when the time slice has elapsed, and rejects once the task is cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let sliceStartTime = -Infinity;
  return async (fraction) => {
    if (!signal.aborted && performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartTime = performance.now();
    }
    if (signal.aborted) throw new Error('The archive task was cancelled');
  };
}

/** Returns the reporter of a subtask that spans the fractions `start` to `end` of its task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Returns a function that reports `count` more completed items out of `totalCount`. */
export function createProgressCounter(
  reportProgress: ReportProgress,
  totalCount: number,
): (count: number) => Promise<void> {
  let completedCount = 0;
  return (count) => {
    completedCount += count;
    return reportProgress(Math.min(1, completedCount / Math.max(1, totalCount)));
  };
}

/** Divides a task that copies the photos first and then processes the records. */
export function splitProgress(
  reportProgress: ReportProgress,
  records: ArchiveRecords,
): { reportPhotoProgress: ReportProgress; reportRecordProgress: ReportProgress } {
  const photoCost = records.photo.length * PHOTO_COST_IN_RECORDS;
  const boundary = photoCost / Math.max(1, photoCost + countRecords(records));
  return {
    reportPhotoProgress: scaleProgress(reportProgress, 0, boundary),
    reportRecordProgress: scaleProgress(reportProgress, boundary, 1),
  };
}
