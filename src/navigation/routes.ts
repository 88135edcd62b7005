import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Mood } from '@/domain/mood';
import type { PersonaId } from '@/domain/persona';

export type TabRoutes = {
  Home: undefined;
  Journal: undefined;
  Chat: { threadId?: string } | undefined;
  Goals: undefined;
};

export type StackRoutes = {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  Purpose: undefined;
  RegeneratePurpose: undefined;
  Entry: { entryId: string };
  EntryEditor: { entryId?: string; mood?: Mood } | undefined;
  EntryRevisions: { entryId: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };
  EmotionalHistory: undefined;
  DayEntries: { day: string };
  Goal: { goalId: string };
  GoalEditor: { goalId?: string } | undefined;
  GoalSuggestions: undefined;
  ChatThreads: undefined;
  PersonaPicker: undefined;
  VoiceSession: { personaId: PersonaId };
  Settings: undefined;
  Archive: undefined;
  CoachContext: undefined;
  DeleteData: { scope: 'data' | 'account' };
  Helplines: undefined;
  Reminder: undefined;
  Sync: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Main'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
