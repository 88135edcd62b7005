import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import type { PersonaId } from '@/domain/persona';
import { artworkColors, personaGradients } from '@/theme';

interface PersonaOrbProps {
  personaId: PersonaId;
  size: number;
}

export const PersonaOrb = memo(function PersonaOrb({
  personaId,
  size,
}: PersonaOrbProps): ReactElement {
  const bodyId = useId();
  const highlightId = useId();
  const { start, end } = personaGradients[personaId];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={bodyId} x1="15%" y1="10%" x2="85%" y2="90%">
            <Stop offset={0} stopColor={start} />
            <Stop offset={1} stopColor={end} />
          </LinearGradient>
          <RadialGradient id={highlightId} gradientUnits="userSpaceOnUse" cx={30} cy={24} r={38}>
            <Stop offset={0} stopColor={artworkColors.white} stopOpacity={0.8} />
            <Stop offset={1} stopColor={artworkColors.white} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${bodyId})`} />
        <Circle cx={50} cy={50} r={50} fill={`url(#${highlightId})`} />
      </Svg>
    </View>
  );
});
