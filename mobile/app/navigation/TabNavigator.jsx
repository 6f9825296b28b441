import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { palette, typography } from '../constants/theme';
import { ExploreScreen } from '../screens/ExploreScreen';
import { RoutesScreen } from '../screens/RoutesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { BackStep } from './BackStep';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Explore', label: 'tabs.explore', icon: 'map', component: ExploreScreen },
  { name: 'Routes', label: 'tabs.routes', icon: 'bookmark', component: RoutesScreen },
  { name: 'Settings', label: 'tabs.settings', icon: 'settings', component: SettingsScreen },
];

const ICON_ROW_HEIGHT = 42;

const withBackStep = ({ state, navigation, children }) => (
  <>
    {children}
    {state.index > 0 && <BackStep onBack={() => navigation.navigate('Explore')} />}
  </>
);

export function TabNavigator() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      layout={withBackStep}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.orangeText,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: typography.tiny,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: ICON_ROW_HEIGHT + typography.tiny.lineHeight + bottom },
      }}
    >
      {TABS.map(({ name, label, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(label),
            tabBarIcon: ({ focused, color }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={23}
                color={focused ? palette.orange : color}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
