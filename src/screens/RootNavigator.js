import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../components/theme';
import { useSettings } from '../modules/settings/useSettings';
import { equipmentRoutes } from './equipment/routes';
import { exerciseRoutes } from './exercise/routes';
import { HomeTabs, tabRoutes } from './HomeTabs';
import { learnRoutes } from './learn/routes';
import { practiceRoutes } from './practice/routes';
import { resultRoutes } from './result/routes';
import { settingsRoutes } from './settings/routes';
import { useScreenPreloading } from './useScreenPreloading';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

const ONBOARDING_ROUTES = [
  { name: 'SafetyNotice', getComponent: () => require('./onboarding/SafetyNoticeScreen').SafetyNoticeScreen },
];

const MAIN_ROUTES = [
  { name: 'Home', getComponent: () => HomeTabs },
  {
    name: 'SafetyNoticeReview',
    getComponent: () => require('./onboarding/SafetyNoticeScreen').SafetyNoticeReviewScreen,
  },
  ...learnRoutes,
  ...exerciseRoutes,
  ...equipmentRoutes,
  ...practiceRoutes,
  ...resultRoutes,
  ...settingsRoutes,
];

const PRELOADED_ROUTES = [...tabRoutes, ...MAIN_ROUTES];

/** Until the safety notice is acknowledged it is the only route, so nothing can navigate past it. */
export function RootNavigator() {
  const { settings } = useSettings();
  const routes = settings.safetyAcknowledgedAt === null ? ONBOARDING_ROUTES : MAIN_ROUTES;
  useScreenPreloading(PRELOADED_ROUTES);
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
