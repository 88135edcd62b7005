import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { PlatformServices } from './platform/PlatformServices';

export function registerApp(platform: PlatformServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App platform={platform} />);
}
