import { loadAsync as loadFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { i18n } from 'i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastHost } from '@/components/common/ToastHost';
import { ThemeProvider, useSystemColorScheme } from '@/components/providers/ThemeProvider';
import { resolveLocale } from '@/domain/profile';
import { AppServicesContext } from '@/hooks/useAppServices';
import { useAsyncResource } from '@/hooks/useAsyncResource';
import { createTranslations } from '@/locales/createTranslations';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createAppServices, type AppServices } from '@/services/appServices';
import { ColorSchemeContext } from '@/theme';
import { FONT_ASSETS } from '@/theme/fontAssets';

interface AppProps {
  platform: PlatformServices;
}

/** The providers here depend on no stored state, so that a failed start can still be explained. */
export function App({ platform }: AppProps): ReactElement {
  const [translations] = useState(() =>
    createTranslations(resolveLocale('system', platform.getDeviceLocale().languages)),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={translations}>
            <ColorSchemeContext value={useSystemColorScheme()}>
              <ErrorBoundary>
                <AppContent platform={platform} translations={translations} />
              </ErrorBoundary>
            </ColorSchemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({
  platform,
  translations,
}: AppProps & { translations: i18n }): ReactElement | null {
  const services = useAsyncResource(() => startApp(platform, translations));
  if (!services) return null;
  return (
    <AppServicesContext value={services}>
      <ThemeProvider>
        <RootNavigator />
        <ToastHost />
      </ThemeProvider>
    </AppServicesContext>
  );
}

async function startApp(platform: PlatformServices, translations: i18n): Promise<AppServices> {
  try {
    const [services] = await Promise.all([
      createAppServices(platform, translations),
      loadFonts(FONT_ASSETS),
    ]);
    return services;
  } finally {
    platform.hideSplashScreen();
  }
}
