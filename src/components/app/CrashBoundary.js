import { ErrorBoundary } from 'react-error-boundary';

import { usePlatform } from '../../hooks/usePlatform';
import { CrashScreen } from './CrashScreen';

/** Replaces `children` with the error screen when one of them throws while rendering. */
export function CrashBoundary({ children, onBack }) {
  const { hideSplashScreen } = usePlatform();
  return (
    <ErrorBoundary
      // An error during start-up would otherwise stay hidden behind the splash screen.
      onError={() => hideSplashScreen()}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <CrashScreen error={error} onRetry={resetErrorBoundary} onBack={onBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
