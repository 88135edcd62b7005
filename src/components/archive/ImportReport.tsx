import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Button, ScrollBody } from '@/components/ui';
import type { ImportSummary } from '@/services/archive/planImport';

import { ArchiveHeading } from './ArchiveHeading';
import { ImportCounts } from './ImportCounts';

interface ImportReportProps {
  summary: ImportSummary;
  onDone: () => void;
}

export function ImportReport({ summary, onDone }: ImportReportProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody footer={<Button label={t('common.done')} onPress={onDone} />}>
      <ArchiveHeading
        illustration={<MoodGlyph mood="joyful" size={72} />}
        title={t('archive.import.reportTitle')}
        detail={t('archive.import.reportMessage')}
      />
      <ImportCounts variant="report" summary={summary} />
    </ScrollBody>
  );
}
