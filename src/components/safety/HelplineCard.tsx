import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconBadge, OptionSheet, Text, Touchable } from '@/components/ui';
import {
  findHelplineCountry,
  HELPLINE_COUNTRIES,
  HELPLINES,
  type HelplineCountry,
} from '@/domain/helplines';
import { useDeviceState } from '@/hooks/useAppServices';
import { permaColors, space } from '@/theme';

import { HelplineActions } from './HelplineActions';

type CountryChoice = HelplineCountry | 'other';

interface HelplineCardProps {
  title: string;
  message: string;
}

export function HelplineCard({ title, message }: HelplineCardProps): ReactElement {
  const { t } = useTranslation();
  const regionCode = useDeviceState('regionCode');
  const [country, setCountry] = useState<CountryChoice>(findHelplineCountry(regionCode) ?? 'other');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const countryOptions = HELPLINE_COUNTRIES.map((value) => ({
    value,
    label: t(`safety.countries.${value}`),
  })).sort((first, second) => first.label.localeCompare(second.label));

  return (
    <Card style={styles.card}>
      <IconBadge icon="heart-outline" size={44} accentColor={permaColors.relationships} />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      <HelplineActions helpline={country === 'other' ? null : HELPLINES[country]} />
      <Touchable hitSlop={space[3]} onPress={() => setIsPickerOpen(true)}>
        <Text variant="small" style={styles.link}>
          {t('safety.changeCountry', { country: t(`safety.countries.${country}`) })}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <OptionSheet<CountryChoice>
          title={t('safety.countryTitle')}
          options={[...countryOptions, { value: 'other', label: t('safety.countries.other') }]}
          value={country}
          onSelect={setCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[3], padding: space[5] },
  link: { textDecorationLine: 'underline' },
});
