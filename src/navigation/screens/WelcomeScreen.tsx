import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { PermaMark } from '@/components/artwork/PermaMark';
import { Banner, Screen, ScrollBody, Text } from '@/components/ui';
import { SignInButton } from '@/components/welcome/SignInButton';
import { useAuth, useShowToast } from '@/hooks/useAppServices';
import { describeError } from '@/services/describeError';
import { space, useTheme } from '@/theme';

const MAX_MARK_SIZE = 288;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const { signIn, hasSessionExpired } = useAuth();
  const [markSize, setMarkSize] = useState(0);
  const attempt = useMutation({
    meta: { showsOwnError: true },
    mutationFn: signIn,
    onSuccess: (result) => {
      if (result === 'cancelled') showToast(t('welcome.cancelled'));
    },
  });

  return (
    <Screen>
      <ScrollBody
        contentStyle={styles.content}
        footer={
          <>
            <SignInButton isLoading={attempt.isPending} onPress={() => attempt.mutate()} />
            <Text
              variant="caption"
              weight="regular"
              color="textMuted"
              align="center"
              style={styles.note}
            >
              {t('welcome.note')}
            </Text>
          </>
        }
      >
        <View style={styles.brand}>
          <Logo size={26} color={colors.text} />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        {attempt.isError && (
          <Banner
            variant="error"
            icon="alert-circle-outline"
            title={t('welcome.failedTitle')}
            message={describeError(attempt.error, t)}
          />
        )}
        {hasSessionExpired && attempt.isIdle && (
          <Banner
            icon="time-outline"
            title={t('welcome.expiredTitle')}
            message={t('welcome.expiredMessage')}
          />
        )}
        <View
          style={styles.artwork}
          onLayout={({ nativeEvent }) =>
            setMarkSize(Math.min(MAX_MARK_SIZE, nativeEvent.layout.height))
          }
        >
          <View style={styles.mark}>
            <PermaMark size={markSize} />
          </View>
        </View>
        <Text role="heading" variant="hero">
          {t('welcome.taglineStart')}
          {'\n'}
          <Text variant="hero" weight="semibold">
            {t('welcome.taglineEnd')}
          </Text>
        </Text>
        <Text color="textMuted">{t('welcome.description')}</Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[3], paddingBottom: space[4] },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space[1.5] },
  artwork: { flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  mark: { position: 'absolute' },
  note: { marginTop: space[1.5] },
});
