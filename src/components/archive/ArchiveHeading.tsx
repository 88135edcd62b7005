import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { space } from '@/theme';

interface ArchiveHeadingProps {
  illustration: ReactNode;
  title: string;
  detail?: string;
}

export function ArchiveHeading({ illustration, title, detail }: ArchiveHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="statement" align="center">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textMuted" align="center">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space[3], paddingBottom: space[1] },
  texts: { alignSelf: 'stretch', gap: space[1] },
});
