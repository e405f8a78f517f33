import { useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useClockValue } from '../../hooks/useClockValue';
import { FormatContext } from '../../hooks/useFormat';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePlatform } from '../../hooks/usePlatform';
import { i18n, resolveLanguage } from '../../locales';
import { selectLanguagePreference, selectTimeFormatPreference } from '../../store/preferencesSlice';
import { createFormatter } from '../../utils/formatter';
import { getRegionDate } from '../../utils/regionTime';

/** Applies the language and time format preferences to translations and to `useFormat`. */
export function LanguageProvider({ children }) {
  const { locale } = usePlatform();
  // Renders again on return to the foreground: the phone's language and time format can change without a restart.
  useIsAppActive();
  const language = resolveLanguage(useSelector(selectLanguagePreference), locale);
  const timeFormat = useSelector(selectTimeFormatPreference);
  const is24Hour = timeFormat === 'system' ? locale.uses24HourClock() : timeFormat === '24h';
  // A new formatter at midnight re-renders every "Today" and "Tomorrow", also in memoised components.
  const today = useClockValue(getRegionDate);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  const formatter = useMemo(
    () => createFormatter({ t: i18n.getFixedT(language), language, is24Hour, today }),
    [language, is24Hour, today],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatter}>{children}</FormatContext>
    </I18nextProvider>
  );
}
