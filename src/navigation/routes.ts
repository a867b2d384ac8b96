import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '@domain/dates';
import type { GuideTopicId } from '@i18n/guide';

export type TabRoutes = Record<
  'Today' | 'Calendar' | 'Statistics' | 'Report' | 'Settings',
  undefined
>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  DayEntry: { date: LocalDate };
  CycleDetail: { cycleId: string };
  Guide: undefined;
  GuideTopic: { topicId: GuideTopicId };
  MessageTexts: undefined;
  ReminderCheck: undefined;
  PatchInventory: undefined;
  ApplicationSites: undefined;
  ContactOptions: undefined;
  Compose: undefined;
  LockSettings: undefined;
  About: undefined;
  Privacy: undefined;
  FontLicence: undefined;
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
