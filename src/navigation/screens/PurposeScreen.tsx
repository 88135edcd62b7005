import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { PermaAnalysis } from '@/components/purpose/PermaAnalysis';
import { PurposeActions } from '@/components/purpose/PurposeActions';
import { SourceEntries } from '@/components/purpose/SourceEntries';
import { StatementCard } from '@/components/purpose/StatementCard';
import { Banner, IconButton, OptionSheet, Screen, ScrollBody } from '@/components/ui';
import type { Purpose } from '@/domain/purpose';
import { usePurposes } from '@/hooks/purpose/usePurposes';
import { useFormatters } from '@/hooks/useFormatters';

export function PurposeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const query = usePurposes();
  const [earlierPurposeId, setEarlierPurposeId] = useState<string | null>(null);
  const [isVersionListOpen, setIsVersionListOpen] = useState(false);

  const purposes = query.data ?? [];
  const [currentPurpose] = purposes;
  const earlierPurpose = purposes.find(({ id }) => id === earlierPurposeId);
  const purpose = earlierPurpose ?? currentPurpose;

  function formatVersion({ version, createdAt }: Purpose): string {
    return t('purpose.versionAndDate', { version, date: formatLongDate(createdAt) });
  }

  return (
    <Screen>
      <NavigationBar
        title={t('purpose.title')}
        actions={
          purposes.length > 1 && (
            <IconButton
              icon="time-outline"
              label={t('purpose.versions')}
              onPress={() => setIsVersionListOpen(true)}
            />
          )
        }
      />
      <QueryView query={query} skeletonHeights={[230, 80, 80, 80]}>
        {() =>
          purpose && (
            <ScrollBody key={purpose.id} footer={!earlierPurpose && <PurposeActions />}>
              {earlierPurpose && (
                <Banner
                  icon="time-outline"
                  title={t('purpose.earlierTitle')}
                  message={t('purpose.earlierMessage')}
                  action={{
                    label: t('purpose.showCurrent'),
                    onPress: () => setEarlierPurposeId(null),
                  }}
                />
              )}
              <StatementCard statement={purpose.statement} caption={formatVersion(purpose)} />
              <PermaAnalysis analysis={purpose.analysis} />
              <SourceEntries entryIds={purpose.sourceEntryIds} />
            </ScrollBody>
          )
        }
      </QueryView>
      {isVersionListOpen && (
        <OptionSheet
          title={t('purpose.versions')}
          options={purposes.map((version) => ({
            value: version.id,
            label: formatVersion(version),
            description: version.statement,
          }))}
          value={purpose?.id ?? null}
          onSelect={(id) => setEarlierPurposeId(id === currentPurpose?.id ? null : id)}
          onClose={() => setIsVersionListOpen(false)}
        />
      )}
    </Screen>
  );
}
