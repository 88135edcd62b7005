import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Banner, Button, ButtonRow, ScrollBody } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportSummary } from '@/services/archive/planImport';

import { ArchiveHeading } from './ArchiveHeading';
import { ImportCounts } from './ImportCounts';

interface ImportPreviewProps {
  fileName: string;
  exportedAt: number;
  summary: ImportSummary;
  onImport: () => void;
  onClose: () => void;
}

export function ImportPreview({
  fileName,
  exportedAt,
  summary,
  onImport,
  onClose,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { hasChanges } = summary;
  return (
    <ScrollBody
      footer={
        hasChanges ? (
          <ButtonRow
            secondary={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
            primary={<Button label={t('archive.import.start')} onPress={onImport} />}
          />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <ArchiveHeading
        illustration={<MoodGlyph mood={hasChanges ? 'hopeful' : 'calm'} size={72} />}
        title={t(hasChanges ? 'archive.import.previewTitle' : 'archive.import.noChangesTitle')}
        detail={`${fileName}\n${t('archive.exportedOn', { date: formatLongDate(exportedAt) })}`}
      />
      <ImportCounts variant="preview" summary={summary} />
      {hasChanges && (
        <Banner
          icon="shield-checkmark-outline"
          title={t('archive.import.rulesTitle')}
          message={t('archive.import.rulesMessage')}
        />
      )}
    </ScrollBody>
  );
}
