import { AppContent } from './components/app/AppContent';
import { AppProviders } from './components/app/AppProviders';

/** `platform` holds the device adapters and settings; see index.js. */
export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <AppContent />
    </AppProviders>
  );
}
