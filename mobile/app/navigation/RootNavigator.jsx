import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { palette } from '../constants/theme';
import { useMessages } from '../context/MessagesContext';
import { AboutScreen } from '../screens/AboutScreen';
import { BuilderScreen } from '../screens/BuilderScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';
import { RideScreen } from '../screens/RideScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { BackStep } from './BackStep';
import { StartUp } from './StartUp';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.orange, background: palette.page },
};

const withBackSteps = ({ state, navigation, children }) => (
  <>
    {children}
    {state.routes.slice(1).map(({ key }) => (
      <BackStep key={key} onBack={() => navigation.goBack()} />
    ))}
  </>
);

const withStartUp = ({ children }) => <StartUp>{children}</StartUp>;

export function RootNavigator({ onReady }) {
  const { t } = useTranslation();
  // An earlier screen's toast would cover the search bar, or the first maneuver.
  const clearsToast = { focus: useMessages().hideToast };
  return (
    <NavigationContainer
      theme={THEME}
      onReady={onReady}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator layout={withBackSteps} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} layout={withStartUp} />
        <Stack.Screen name="Builder" component={BuilderScreen} />
        <Stack.Screen name="PlacePicker" component={PlacePickerScreen} listeners={clearsToast} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="Ride"
          component={RideScreen}
          listeners={clearsToast}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
