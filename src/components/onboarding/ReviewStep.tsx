import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { BlockedNotice } from '@/components/safety/BlockedNotice';
import { Banner, Button, ScrollBody, Text } from '@/components/ui';
import {
  ONBOARDING_QUESTIONS,
  type AnswersDraft,
  type OnboardingQuestion,
} from '@/domain/onboarding';
import { useAiConfig } from '@/hooks/coach/useAiConfig';
import type { PurposeGeneration } from '@/hooks/purpose/useGeneratePurpose';
import { useDeviceState } from '@/hooks/useAppServices';
import { describeError } from '@/services/describeError';
import { space } from '@/theme';

import { AnswerCard } from './AnswerCard';
import { StepHeading } from './StepHeading';

/** In a shorter window, a pinned disclosure would leave too little room for the answers. */
const PINNED_DISCLOSURE_MIN_HEIGHT = 640;

interface ReviewStepProps {
  heading: string;
  answers: AnswersDraft;
  generation: PurposeGeneration;
  onEdit: (question: OnboardingQuestion) => void;
}

export function ReviewStep({
  heading,
  answers,
  generation,
  onEdit,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceState('isOnline');
  const config = useAiConfig();
  const { height, fontScale } = useWindowDimensions();
  const isDisclosurePinned = height / fontScale >= PINNED_DISCLOSURE_MIN_HEIGHT;
  const providerName = config.data?.providerName;
  const hasProvider = providerName !== undefined;
  const error = hasProvider ? generation.error : config.error;

  function startGeneration(): void {
    if (hasProvider) generation.startGeneration({ answers, providerName });
  }

  const disclosure = hasProvider && (
    <Text variant="caption" weight="regular" color="textMuted" style={styles.disclosure}>
      {t('coach.disclosure', { providerName })} {t('onboarding.consent')}
    </Text>
  );

  return (
    <ScrollBody
      contentStyle={styles.content}
      footer={
        <>
          {isDisclosurePinned && disclosure}
          <Button
            label={t('onboarding.generate')}
            icon="sparkles-outline"
            isLoading={config.isLoading}
            disabled={!isOnline || !hasProvider}
            onPress={startGeneration}
          />
        </>
      }
    >
      {generation.blockedResponse && <BlockedNotice isCrisis={generation.blockedResponse.crisis} />}
      <OfflineBanner message={t('onboarding.offlineMessage')} />
      {isOnline && error && (
        <Banner
          variant="error"
          icon="alert-circle-outline"
          title={describeError(error, t)}
          message={t('onboarding.answersKept')}
          action={{
            label: t('common.retry'),
            onPress: hasProvider ? startGeneration : config.refetch,
          }}
        />
      )}
      <StepHeading title={heading} hint={t('onboarding.reviewHint')} />
      {!isDisclosurePinned && disclosure}
      {ONBOARDING_QUESTIONS.map((question) => (
        <AnswerCard
          key={question}
          question={question}
          answers={answers}
          onEdit={() => onEdit(question)}
        />
      ))}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[3] },
  disclosure: { marginBottom: space[1] },
});
