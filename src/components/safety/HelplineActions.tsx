import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { buildPhoneUrl, HELPLINE_DIRECTORY_URL, type Helpline } from '@/domain/helplines';
import { usePlatform, useShowToast } from '@/hooks/useAppServices';

/** Without a `helpline`, links to the international directory. */
export function HelplineActions({ helpline }: { helpline: Helpline | null }): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const showToast = useShowToast();

  function openContact(url: string, contact: string): void {
    // A tablet without telephony rejects tel: and sms: URLs.
    platform.openUrl(url).catch(() => showToast(t('safety.cannotOpen', { contact })));
  }

  if (!helpline) {
    return (
      <>
        <Button
          label={t('safety.findHelpline')}
          icon="globe-outline"
          onPress={() => openContact(HELPLINE_DIRECTORY_URL, HELPLINE_DIRECTORY_URL)}
        />
        <Text variant="small" color="textMuted">
          {t('safety.emergencyElsewhere')}
        </Text>
      </>
    );
  }

  const { phoneNumber, textNumber, menuOption, emergencyNumber } = helpline;
  const callLabel =
    menuOption === undefined
      ? t('safety.call', { number: phoneNumber })
      : t('safety.callWithOption', { number: phoneNumber, option: menuOption });
  return (
    <>
      <Button
        label={callLabel}
        icon="call-outline"
        onPress={() => openContact(buildPhoneUrl('tel', phoneNumber), phoneNumber)}
      />
      {textNumber !== undefined && (
        <Button
          variant="secondary"
          label={t('safety.text', { number: textNumber })}
          icon="chatbubble-outline"
          onPress={() => openContact(buildPhoneUrl('sms', textNumber), textNumber)}
        />
      )}
      <Text variant="small" color="textMuted">
        {t('safety.emergency', { number: emergencyNumber })}
      </Text>
    </>
  );
}
