import { AppNavigator } from '../../navigation/AppNavigator';

/** The screens, and the effects that run whichever screen is open. */
export function AppContent() {
  return (
    <>
      <AppNavigator />
    </>
  );
}
