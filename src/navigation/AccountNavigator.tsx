import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { ReminderHandler } from '@/components/reminder/ReminderHandler';
import { useApplyProfile } from '@/hooks/useApplyProfile';
import { useTheme } from '@/theme';

import type { StackRoutes } from './routes';
import { ArchiveScreen } from './screens/ArchiveScreen';
import { ChatThreadsScreen } from './screens/ChatThreadsScreen';
import { CoachContextScreen } from './screens/CoachContextScreen';
import { DayEntriesScreen } from './screens/DayEntriesScreen';
import { DeleteDataScreen } from './screens/DeleteDataScreen';
import { EmotionalHistoryScreen } from './screens/EmotionalHistoryScreen';
import { EntryScreen } from './screens/EntryScreen';
import { EntryEditorScreen } from './screens/EntryEditorScreen';
import { EntryRevisionsScreen } from './screens/EntryRevisionsScreen';
import { GoalScreen } from './screens/GoalScreen';
import { GoalEditorScreen } from './screens/GoalEditorScreen';
import { GoalSuggestionsScreen } from './screens/GoalSuggestionsScreen';
import { HelplinesScreen } from './screens/HelplinesScreen';
import { MainScreen } from './screens/MainScreen';
import { PersonaPickerScreen } from './screens/PersonaPickerScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { PurposeScreen } from './screens/PurposeScreen';
import { RegeneratePurposeScreen } from './screens/RegeneratePurposeScreen';
import { ReminderScreen } from './screens/ReminderScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SyncScreen } from './screens/SyncScreen';
import { VoiceSessionScreen } from './screens/VoiceSessionScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AccountNavigator(): ReactElement {
  const { colorScheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useApplyProfile();

  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={MainScreen} />
          <Stack.Screen name="Purpose" component={PurposeScreen} />
          <Stack.Screen name="RegeneratePurpose" component={RegeneratePurposeScreen} />
          <Stack.Screen name="Entry" component={EntryScreen} />
          <Stack.Screen name="EntryRevisions" component={EntryRevisionsScreen} />
          <Stack.Screen name="EmotionalHistory" component={EmotionalHistoryScreen} />
          <Stack.Screen name="DayEntries" component={DayEntriesScreen} />
          {/* On iOS 26 the full-screen back gesture would capture drags of the progress slider. */}
          <Stack.Screen
            name="Goal"
            component={GoalScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="ChatThreads" component={ChatThreadsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Archive" component={ArchiveScreen} />
          <Stack.Screen name="CoachContext" component={CoachContextScreen} />
          <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          <Stack.Screen name="Helplines" component={HelplinesScreen} />
          <Stack.Screen name="Reminder" component={ReminderScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          {/* Not native modals, which iOS would present above sheets, toasts and the app lock. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
            <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="GoalSuggestions" component={GoalSuggestionsScreen} />
            <Stack.Screen name="PersonaPicker" component={PersonaPickerScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="VoiceSession" component={VoiceSessionScreen} />
          </Stack.Group>
        </Stack.Navigator>
        {isReady && <ReminderHandler />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
