import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui';
import { describeError } from '@/services/describeError';
import { layout, space } from '@/theme';

import { ErrorMessage } from './ErrorMessage';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a screen's query, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <ErrorMessage message={describeError(query.error, t)} onRetry={query.refetch} />;
  return <Skeleton heights={skeletonHeights} style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: layout.screenMargin,
    paddingTop: space[2],
  },
});
