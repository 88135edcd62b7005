import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveFailure } from '@/components/archive/ArchiveFailure';
import { ArchiveOverview } from '@/components/archive/ArchiveOverview';
import { ArchiveProgress } from '@/components/archive/ArchiveProgress';
import { ExportResult } from '@/components/archive/ExportResult';
import { ImportPreview } from '@/components/archive/ImportPreview';
import { ImportReport } from '@/components/archive/ImportReport';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/ui';
import { useArchiveFlow } from '@/hooks/archive/useArchiveFlow';

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('settings.archive')} />
      <ArchiveBody />
    </Screen>
  );
}

function ArchiveBody(): ReactElement {
  const { state, isSharing, startExport, shareExport, chooseFile, startImport, resetFlow } =
    useArchiveFlow();

  switch (state.status) {
    case 'idle':
      return <ArchiveOverview onExport={startExport} onChooseFile={chooseFile} />;
    case 'running':
      return <ArchiveProgress task={state.task} fraction={state.fraction} onCancel={resetFlow} />;
    case 'exported':
      return (
        <ExportResult
          fileName={state.fileName}
          summary={state.summary}
          isSharing={isSharing}
          onShare={() => shareExport(state.file)}
          onExportAgain={startExport}
          onDone={resetFlow}
        />
      );
    case 'previewing':
      return (
        <ImportPreview
          fileName={state.fileName}
          exportedAt={state.archive.exportedAt}
          summary={state.summary}
          onImport={() => startImport(state.archive)}
          onClose={resetFlow}
        />
      );
    case 'imported':
      return <ImportReport summary={state.summary} onDone={resetFlow} />;
    case 'failed':
      return (
        <ArchiveFailure
          task={state.task}
          error={state.error}
          onRetry={state.task === 'export' ? startExport : chooseFile}
          onClose={resetFlow}
        />
      );
  }
}
