import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from '../../locales';
import { ALERTS_QUERY_KEY } from '../../services/alerts/alertService';

/** Refreshes alerts when the language changes. It is not in the query key, so that offline the old texts stay. */
export function useAlertLanguage() {
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshAlerts = () => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
    i18n.on('languageChanged', refreshAlerts);
    return () => i18n.off('languageChanged', refreshAlerts);
  }, [queryClient]);
}
