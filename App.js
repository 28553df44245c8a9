import { useFonts } from 'expo-font';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fontSources } from './assets/fonts';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { colors } from './src/components/theme';
import { HistoryProvider } from './src/modules/history/HistoryProvider';
import { LocalizationProvider } from './src/modules/localization/LocalizationProvider';
import { SettingsProvider } from './src/modules/settings/SettingsProvider';
import { RootNavigator } from './src/screens/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';

export function App({ services }) {
  // After a font error the app opens with the system font.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SettingsProvider>
            <LocalizationProvider>
              {(areFontsLoaded || fontError) && (
                <HistoryProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </HistoryProvider>
              )}
            </LocalizationProvider>
          </SettingsProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
