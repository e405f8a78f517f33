import { AppNavigator } from '../../navigation/AppNavigator';
import { PersonalEffects } from '../settings/PersonalEffects';

/** The screens, and the effects that run whichever screen is open. */
export function AppContent() {
  return (
    <>
      <AppNavigator />
      <PersonalEffects />
    </>
  );
}
