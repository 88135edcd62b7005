import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

interface LogoProps {
  size: number;
  color: string;
}

export function Logo({ size, color }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G transform="rotate(24 24 24)" stroke={color} strokeWidth={1.8} strokeLinejoin="round">
        <Path d="M24 3 32 24H16Z" fill={color} />
        <Path d="M24 45 32 24H16Z" fill="none" />
      </G>
    </Svg>
  );
}
