import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { palette } from '../constants/theme';
import { AboutScreen } from '../screens/AboutScreen';
import { BuilderScreen } from '../screens/BuilderScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';
import { RideScreen } from '../screens/RideScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.orange, background: palette.page },
};

export function RootNavigator({ onReady }) {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={THEME}
      onReady={onReady}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Builder" component={BuilderScreen} />
        <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Ride" component={RideScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
