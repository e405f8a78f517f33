import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Banner } from './Banner';

/** @param {{rule: import('../../services/api').components['schemas']['BookingRule']}} props */
export function BookingNotice({ rule, style }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  function getAction() {
    if (rule.phoneNumber) {
      const url = `tel:${rule.phoneNumber.replace(/[^\d+]/g, '')}`;
      // No-break spaces keep the number on one line.
      const phoneNumber = rule.phoneNumber.replace(/ /g, '\u00A0');
      return { label: t('booking.call', { phoneNumber }), onPress: () => openUrl(url) };
    }
    if (/^https?:\/\//i.test(rule.url)) {
      return { label: t('booking.bookOnline'), onPress: () => openUrl(rule.url) };
    }
    return undefined;
  }

  return (
    <Banner icon={Phone} title={t('booking.required')} message={rule.message} action={getAction()} style={style} />
  );
}
