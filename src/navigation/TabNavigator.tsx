import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@components/ui/Glyph';
import { useTheme } from '@hooks/useTheme';
import { tabLabels } from '@i18n/common';
import { CalendarScreen } from '@screens/calendar/CalendarScreen';
import { ReportScreen } from '@screens/report/ReportScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { StatisticsScreen } from '@screens/statistics/StatisticsScreen';
import { TodayScreen } from '@screens/today/TodayScreen';
import { layout } from '@theme/layout';
import { radii, sizes } from '@theme/metrics';
import { textVariants } from '@theme/typography';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabGlyph({ icon, isFocused }: { icon: LucideIcon; isFocused: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.icon,
        layout.centered,
        isFocused && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Glyph icon={icon} color={isFocused ? 'primary' : 'textTertiary'} />
    </View>
  );
}

function createTabOptions(name: keyof TabRoutes, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title: tabLabels[name],
    tabBarAccessibilityLabel: tabLabels[name],
    tabBarIcon: ({ focused }) => <TabGlyph icon={icon} isFocused={focused} />,
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.icon,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions('Today', CircleDot)}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions('Calendar', CalendarDays)}
      />
      <Tab.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={createTabOptions('Statistics', ChartLine)}
      />
      <Tab.Screen
        name="Report"
        component={ReportScreen}
        options={createTabOptions('Report', NotebookText)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, elevation: 0 },
  icon: { width: 56, height: 30, borderRadius: radii.full },
  label: { ...textVariants.small, marginTop: 2 },
});
