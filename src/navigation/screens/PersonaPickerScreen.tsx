import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationBar } from '@/components/common/NavigationBar';
import { Button, Screen, ScrollBody, Text } from '@/components/ui';
import { PersonaCard } from '@/components/voice/PersonaCard';
import { VoiceAvailabilityBanner } from '@/components/voice/VoiceAvailabilityBanner';
import { getPersonaName, PERSONA_IDS, type PersonaId } from '@/domain/persona';
import { useSetting } from '@/hooks/useAppServices';
import { useHaptics } from '@/hooks/useHaptics';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useMicrophonePermission } from '@/hooks/voice/useMicrophonePermission';
import { usePersonaSample } from '@/hooks/voice/usePersonaSample';
import { useVoiceAvailability } from '@/hooks/voice/useVoiceAvailability';
import { space } from '@/theme';

import type { StackScreenProps } from '../routes';

export function PersonaPickerScreen({
  navigation,
}: StackScreenProps<'PersonaPicker'>): ReactElement {
  const { t } = useTranslation();
  const selectedId = useSetting('defaultPersonaId');
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const sample = usePersonaSample();
  const sampleLine = t(`voice.personas.${sample.personaId ?? selectedId}.sample`);
  const availability = useVoiceAvailability();
  const microphone = useMicrophonePermission();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollBody>>(null);

  // The banner that explains a change is above the cards.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [availability, microphone.isDenied]);

  function selectPersona(personaId: PersonaId): void {
    playHaptic('selection');
    updateSettings({ defaultPersonaId: personaId });
  }

  function startConversation(): void {
    sample.stopSample();
    navigation.replace('VoiceSession', { personaId: selectedId });
  }

  return (
    <Screen>
      <NavigationBar leading="close" title={t('voice.picker.title')} />
      <ScrollBody
        ref={scrollViewRef}
        contentStyle={styles.content}
        footer={
          <>
            <Text
              variant="small"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.sampleLine}
            >
              {t('voice.picker.quote', { text: sampleLine })}
            </Text>
            <Button
              label={t('voice.picker.start', { name: getPersonaName(selectedId) })}
              icon="mic-outline"
              disabled={availability !== 'available'}
              isLoading={microphone.isRequesting}
              onPress={() => microphone.requestPermission(startConversation)}
            />
          </>
        }
      >
        <VoiceAvailabilityBanner isMicrophoneDenied={microphone.isDenied} />
        <View role="radiogroup" aria-label={t('voice.picker.title')} style={styles.grid}>
          {PERSONA_IDS.map((personaId) => (
            <PersonaCard
              key={personaId}
              personaId={personaId}
              isSelected={personaId === selectedId}
              sampleState={personaId === sample.personaId ? sample.state : 'idle'}
              onSelect={() => selectPersona(personaId)}
              onPlaySample={() => sample.playSample(personaId)}
              onStopSample={sample.stopSample}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space[2] },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  sampleLine: { paddingHorizontal: space[4], paddingBottom: space[1] },
});
