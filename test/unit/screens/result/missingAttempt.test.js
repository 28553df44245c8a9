import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { Text } from '../../../../src/components/Text';
import { HistoryProvider } from '../../../../src/modules/history/HistoryProvider';
import { LocalizationProvider } from '../../../../src/modules/localization/LocalizationProvider';
import { SettingsProvider } from '../../../../src/modules/settings/SettingsProvider';
import { resultRoutes } from '../../../../src/screens/result/routes';
import { ServicesContext } from '../../../../src/services/ServicesContext';
import { advanceTime, pressControl } from '../../../support/renderApp';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Text>Home screen</Text>;
}

// No control of the app links to a removed attempt, so this test opens the route directly.
async function renderRoute(route) {
  const initialState = { routes: [{ name: 'Home' }, { name: route.name, params: { attemptId: 'removed' } }] };
  render(
    <ServicesContext value={{ storage: createMemoryStorage() }}>
      <SettingsProvider>
        <LocalizationProvider>
          <HistoryProvider>
            <NavigationContainer initialState={initialState}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen {...route} />
              </Stack.Navigator>
            </NavigationContainer>
          </HistoryProvider>
        </LocalizationProvider>
      </SettingsProvider>
    </ServicesContext>,
  );
  await advanceTime(0);
}

test.each(resultRoutes)('$name leads Home from an attempt that no longer exists', async (route) => {
  await renderRoute(route);
  expect(screen.getByRole('heading', { name: 'This session is no longer here' })).toBeOnTheScreen();
  await pressControl('Go to Home');

  expect(screen.getByText('Home screen')).toBeOnTheScreen();
});
