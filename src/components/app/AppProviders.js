import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '../../config/fonts';
import { LocationProvider } from '../../hooks/location/LocationProvider';
import { PlatformContext } from '../../hooks/usePlatform';
import { StoreProvider } from '../../store/StoreProvider';
import { ToastProvider } from '../common/ToastProvider';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { TimetableProvider } from '../timetable/TimetableProvider';
import { TripProvider } from '../trip/TripProvider';
import { CrashBoundary } from './CrashBoundary';
import { LanguageProvider } from './LanguageProvider';
import { ServerDataProvider } from './ServerDataProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ platform, children }) {
  // The store and the timetable load at the same time as the fonts; only `children` wait for them.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <StoreProvider>
            <ThemeProvider>
              <LanguageProvider>
                <ServerDataProvider>
                  <ToastProvider>
                    <CrashBoundary>
                      <TimetableProvider>
                        <RealtimeProvider>
                          <LocationProvider>
                            <TripProvider>{areFontsLoaded || fontError ? children : null}</TripProvider>
                          </LocationProvider>
                        </RealtimeProvider>
                      </TimetableProvider>
                    </CrashBoundary>
                  </ToastProvider>
                </ServerDataProvider>
              </LanguageProvider>
            </ThemeProvider>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
