import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClipboardListIcon, SettingsIcon } from '@/constants/icons';
import { frameColors, typography } from '@/constants/theme';

const TAB_BAR_HEIGHT = 62;

export function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: frameColors.accent,
        tabBarInactiveTintColor: frameColors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: t('reports.tab'),
          tabBarIcon: ({ color }) => <ClipboardListIcon color={color} />,
        }}
      />
      <Tabs.Screen
        name="settings"
        options={{
          title: t('settings.title'),
          tabBarIcon: ({ color }) => <SettingsIcon color={color} />,
        }}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    backgroundColor: frameColors.background,
    borderTopWidth: 2,
    borderColor: frameColors.accent,
    paddingTop: 2,
  },
});
