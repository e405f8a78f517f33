import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the function that describes a station's counts: `4 bikes · 7 free docks`. */
export function useBikeAvailabilityText() {
  const { t } = useTranslation('nearby');
  return useCallback(
    ({ freeBikes, emptySlots }) => {
      const docks = emptySlots === null ? t('parkingZone') : t('freeDocks', { count: emptySlots });
      return `${t('freeBikes', { count: freeBikes })} · ${docks}`;
    },
    [t],
  );
}
