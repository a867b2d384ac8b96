import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '@hooks/useTheme';
import { AboutScreen } from '@screens/about/AboutScreen';
import { FontLicenceScreen } from '@screens/about/FontLicenceScreen';
import { PrivacyScreen } from '@screens/about/PrivacyScreen';
import { DayEntryScreen } from '@screens/dayEntry/DayEntryScreen';
import { GuideScreen } from '@screens/guide/GuideScreen';
import { GuideTopicScreen } from '@screens/guide/GuideTopicScreen';
import { LockSettingsScreen } from '@screens/lock/LockSettingsScreen';
import { CycleDetailScreen } from '@screens/report/CycleDetailScreen';
import { ApplicationSitesScreen } from '@screens/settings/ApplicationSitesScreen';
import { ComposeScreen } from '@screens/settings/ComposeScreen';
import { ContactOptionsScreen } from '@screens/settings/ContactOptionsScreen';
import { MessageTextsScreen } from '@screens/settings/MessageTextsScreen';
import { PatchInventoryScreen } from '@screens/settings/PatchInventoryScreen';
import { ReminderCheckScreen } from '@screens/settings/ReminderCheckScreen';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { isMotionReduced } = useTheme();
  // No screen is presented as a native modal, which would appear above the sheets and the lock.
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DayEntry" component={DayEntryScreen} />
      <Stack.Screen name="CycleDetail" component={CycleDetailScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="GuideTopic" component={GuideTopicScreen} />
      <Stack.Screen name="MessageTexts" component={MessageTextsScreen} />
      <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
      <Stack.Screen name="PatchInventory" component={PatchInventoryScreen} />
      <Stack.Screen name="ApplicationSites" component={ApplicationSitesScreen} />
      <Stack.Screen name="ContactOptions" component={ContactOptionsScreen} />
      <Stack.Screen name="Compose" component={ComposeScreen} />
      <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="FontLicence" component={FontLicenceScreen} />
    </Stack.Navigator>
  );
}
