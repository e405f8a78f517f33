import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';

/** Returns the `translator` argument of the functions that describe a trip. */
export function useTripTranslator() {
  const { t } = useTranslation('trip');
  const format = useFormat();
  return useMemo(() => ({ t, format }), [t, format]);
}
