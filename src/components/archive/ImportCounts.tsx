import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { RecordType } from '@/domain/records';
import { IMPORT_OUTCOMES, type ImportSummary } from '@/services/archive/planImport';

import { RecordCountList, type RecordCount } from './RecordCountList';

interface ImportCountsProps {
  summary: ImportSummary;
  variant: 'preview' | 'report';
}

export function ImportCounts({ summary, variant }: ImportCountsProps): ReactElement {
  const { t } = useTranslation();

  function getRecordCount(type: RecordType): RecordCount {
    const counts = summary.counts[type];
    const outcomes = IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0);
    return {
      count: outcomes.reduce((sum, outcome) => sum + counts[outcome], 0),
      description: outcomes
        .map((outcome) => t(`archive.outcomes.${variant}.${outcome}`, { count: counts[outcome] }))
        .join(' · '),
      hasChanges: counts.added + counts.updated > 0,
    };
  }

  return (
    <>
      {summary.missingPhotoCount > 0 && (
        <Banner
          variant="error"
          icon="image-outline"
          title={t('archive.missingPhotos', { count: summary.missingPhotoCount })}
          message={t('archive.import.missingPhotosMessage')}
        />
      )}
      <RecordCountList getRecordCount={getRecordCount} />
    </>
  );
}
