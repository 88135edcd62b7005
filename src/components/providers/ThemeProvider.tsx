import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePlatform, useSetting } from '@/hooks/useAppServices';
import { colorsByScheme, ColorSchemeContext, type ColorScheme } from '@/theme';

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemAppearance } = usePlatform();
  const appearance = useSetting('appearance');
  const systemColorScheme = useSystemColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  useEffect(() => {
    void systemAppearance.setBackgroundColor(colorsByScheme[colorScheme].background);
  }, [colorScheme, systemAppearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
