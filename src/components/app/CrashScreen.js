import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen, ScreenScrollView } from '../common';
import { SendReportButton } from '../settings/SendReportButton';

export function CrashScreen({ error, onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry}>
          <SendReportButton error={error} />
          {onBack && <Button label={t('actions.back')} variant="text" onPress={onBack} />}
        </ErrorState>
      </ScreenScrollView>
    </Screen>
  );
}
