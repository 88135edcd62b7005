import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { RevisionCard } from '@/components/sync/RevisionCard';
import { VersionCard } from '@/components/sync/VersionCard';
import {
  Button,
  IconBadge,
  Screen,
  ScrollBody,
  Section,
  StateMessage,
  Text,
} from '@/components/ui';
import { useEntryRevisions } from '@/hooks/sync/useEntryRevisions';
import { useRecord } from '@/hooks/useRecord';

import type { StackScreenProps } from '../routes';

export function EntryRevisionsScreen({
  navigation,
  route,
}: StackScreenProps<'EntryRevisions'>): ReactElement {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const { data: entry } = useRecord('entry', entryId);

  return (
    <Screen>
      <NavigationBar title={t('sync.revisions.title')} />
      <QueryView query={useEntryRevisions(entryId)} skeletonHeights={[48, 200, 160]}>
        {(revisions) =>
          revisions.length === 0 ? (
            <StateMessage
              illustration={<IconBadge icon="time-outline" size={88} />}
              title={t('sync.revisions.emptyTitle')}
              message={t('sync.revisions.emptyMessage')}
            >
              <Button label={t('sync.revisions.backToEntry')} onPress={navigation.goBack} />
            </StateMessage>
          ) : (
            <ScrollBody>
              <Text color="textMuted">{t('sync.revisions.description')}</Text>
              <Section title={t('sync.revisions.count', { count: revisions.length })}>
                {revisions.map((revision) => (
                  <RevisionCard
                    key={revision.id}
                    revision={revision}
                    onRestored={navigation.goBack}
                  />
                ))}
              </Section>
              {entry && (
                <Section title={t('sync.revisions.current')}>
                  <VersionCard variant="filled" content={entry} writtenAt={entry.updatedAt} />
                </Section>
              )}
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
