import * as Haptics from 'expo-haptics';

export type HapticEffect = 'selection' | 'impact' | 'success';

export function playHaptic(effect: HapticEffect): Promise<void> {
  switch (effect) {
    case 'selection':
      return Haptics.selectionAsync();
    case 'impact':
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    case 'success':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}
