import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen visible until `hideSplashScreen`. It must be called before the first render. */
export function retainSplashScreen() {
  SplashScreen.preventAutoHideAsync();
}

export function hideSplashScreen() {
  SplashScreen.hide();
}
