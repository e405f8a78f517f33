import { useEffect, useState } from 'react';

import { createTripNotifier } from '../../services/trip/tripNotifier';
import { listNotices } from '../../utils/trip/notices';
import { describeNotice } from '../../utils/trip/tripText';
import { useNotificationPermission } from '../settings/useNotificationPermission';
import { usePlatform } from '../usePlatform';
import { useTripTranslator } from './useTripTranslator';

const TRIP_URL = 'mimosa://trip';

/** Keeps the notifications of each of `guidances` scheduled. They outlive the app's process, so unmounting cancels none. */
export function useTripNotices(guidances, now) {
  const platform = usePlatform();
  const translator = useTripTranslator();
  const { permission, allowsExactAlarms } = useNotificationPermission();
  const [updateNotices] = useState(() => createTripNotifier(platform));

  useEffect(() => {
    const channel = { id: 'trip', name: translator.t('notice.channel') };
    updateNotices(
      guidances.flatMap((guidance) =>
        listNotices({ ...guidance, now }).map((notice) => ({
          ...notice,
          notification: {
            id: `trip/${guidance.trip.id}/${notice.key}`,
            channel,
            url: TRIP_URL,
            ...describeNotice(notice, guidance, translator),
          },
        })),
      ),
      { permission, allowsExactAlarms },
    );
  }, [guidances, now, translator, updateNotices, permission, allowsExactAlarms]);
}
