import { AppNavigator } from '../../navigation/AppNavigator';
import { AppEffects } from './AppEffects';

/** The screens, and the effects that run whichever screen is open. */
export function AppContent() {
  return (
    <>
      <AppNavigator />
      <AppEffects />
    </>
  );
}
