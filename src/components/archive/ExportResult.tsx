import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Banner, Button, ButtonRow, ScrollBody } from '@/components/ui';
import { BYTES_PER_GB, BYTES_PER_KB, BYTES_PER_MB } from '@/services/archive/archiveFormat';
import type { ExportSummary } from '@/services/archive/exportArchive';

import { ArchiveHeading } from './ArchiveHeading';
import { RecordCountList } from './RecordCountList';

interface ExportResultProps {
  fileName: string;
  summary: ExportSummary;
  isSharing: boolean;
  onShare: () => void;
  onExportAgain: () => void;
  onDone: () => void;
}

export function ExportResult({
  fileName,
  summary,
  isSharing,
  onShare,
  onExportAgain,
  onDone,
}: ExportResultProps): ReactElement {
  const { t } = useTranslation();
  const isComplete = summary.missingPhotoCount === 0;
  const shareLabel = t(isComplete ? 'archive.export.share' : 'archive.export.shareIncomplete');
  return (
    <ScrollBody
      footer={
        <ButtonRow
          secondary={<Button variant="secondary" label={t('common.close')} onPress={onDone} />}
          primary={<Button label={shareLabel} isLoading={isSharing} onPress={onShare} />}
        />
      }
    >
      <ArchiveHeading
        illustration={<MoodGlyph mood={isComplete ? 'proud' : 'neutral'} size={72} />}
        title={t(isComplete ? 'archive.export.readyTitle' : 'archive.export.incompleteTitle')}
        detail={`${fileName} · ${formatFileSize(summary.sizeBytes, t)}`}
      />
      {!isComplete && (
        <Banner
          variant="error"
          icon="cloud-offline-outline"
          title={t('archive.missingPhotos', { count: summary.missingPhotoCount })}
          message={t('archive.export.missingPhotosMessage')}
          action={{ label: t('archive.export.again'), onPress: onExportAgain }}
        />
      )}
      {summary.exceedsImportLimits && (
        <Banner
          variant="error"
          icon="alert-circle-outline"
          title={t('archive.export.tooLargeTitle')}
          message={t('archive.export.tooLargeMessage')}
        />
      )}
      <RecordCountList getRecordCount={(type) => ({ count: summary.counts[type] })} />
      <Banner
        icon="lock-open-outline"
        title={t('archive.export.privacyTitle')}
        message={t('archive.export.privacyMessage')}
      />
    </ScrollBody>
  );
}

function formatFileSize(sizeBytes: number, t: TFunction): string {
  const convertSize = (unitBytes: number): number => Math.round((10 * sizeBytes) / unitBytes) / 10;
  if (sizeBytes >= BYTES_PER_GB)
    return t('archive.sizes.gigabytes', { size: convertSize(BYTES_PER_GB) });
  if (sizeBytes >= BYTES_PER_MB)
    return t('archive.sizes.megabytes', { size: convertSize(BYTES_PER_MB) });
  return t('archive.sizes.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KB) });
}
