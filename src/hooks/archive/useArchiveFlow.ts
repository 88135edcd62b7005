import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toCalendarDay } from '@/domain/dates';
import type { ExportFile, TemporaryFile } from '@/platform/archive';
import { exportArchive } from '@/services/archive/exportArchive';
import { importArchive } from '@/services/archive/importArchive';
import { planImport } from '@/services/archive/planImport';
import { scaleProgress } from '@/services/archive/progress';
import { readArchive, type Archive } from '@/services/archive/readArchive';

import { useSync } from '../sync/useSync';
import { useAccount } from '../useAccount';
import { usePlatform } from '../useAppServices';
import { useFormatters } from '../useFormatters';
import { useHaptics } from '../useHaptics';
import { useArchiveTask, type ArchiveState } from './useArchiveTask';
import { useSyncBeforeTask } from './useSyncBeforeTask';

interface ArchiveFlow {
  state: ArchiveState;
  isSharing: boolean;
  startExport: () => void;
  shareExport: (file: ExportFile) => void;
  chooseFile: () => void;
  startImport: (archive: Archive) => void;
  /** Cancels any running task and deletes the flow's temporary file. */
  resetFlow: () => void;
}

export function useArchiveFlow(): ArchiveFlow {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const account = useAccount();
  const platform = usePlatform();
  const { service } = useSync();
  const syncBeforeTask = useSyncBeforeTask();
  const playHaptic = useHaptics();
  const { state, runTask, resetFlow } = useArchiveTask();
  const sharing = useMutation({ mutationFn: (file: ExportFile) => file.openShareSheet() });

  function startExport(): void {
    resetFlow();
    void runTask('export', async (reportProgress, signal) => {
      await reportProgress(0);
      const fileName = `norte-${toCalendarDay(Date.now())}.zip`;
      const file = platform.archive.createExportFile(fileName);
      disposeOnAbort(file, signal);
      await syncBeforeTask();
      const downloadPhoto = (id: string): Promise<unknown> => service.photos.ensurePhotoFile(id);
      const source = { ...account, downloadPhoto, t, formatters };
      const summary = await exportArchive(source, file, reportProgress);
      // The share sheet would cover the warning about an incomplete or oversized export.
      if (summary.missingPhotoCount === 0 && !summary.exceedsImportLimits) {
        playHaptic('success');
        sharing.mutate(file);
      }
      return { status: 'exported', file, fileName, summary };
    });
  }

  function chooseFile(): void {
    void runTask('read', async (reportProgress, signal) => {
      const file = await platform.archive.pickFile();
      if (!file) return { status: 'idle' };
      disposeOnAbort(file, signal);
      await reportProgress(0);
      const archive = await readArchive(file, scaleProgress(reportProgress, 0, 0.8));
      await syncBeforeTask();
      const { summary } = await planImport(account, archive, scaleProgress(reportProgress, 0.8, 1));
      return { status: 'previewing', archive, fileName: file.name, summary };
    });
  }

  function startImport(archive: Archive): void {
    void runTask('import', async (reportProgress) => {
      await reportProgress(0);
      const summary = await importArchive(account, archive, reportProgress);
      playHaptic('success');
      return { status: 'imported', summary };
    });
  }

  return {
    state,
    isSharing: sharing.isPending,
    startExport,
    shareExport: sharing.mutate,
    chooseFile,
    startImport,
    resetFlow,
  };
}

function disposeOnAbort(file: TemporaryFile, signal: AbortSignal): void {
  if (signal.aborted) file.dispose();
  else signal.addEventListener('abort', file.dispose);
}
