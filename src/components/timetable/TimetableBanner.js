import { useTranslation } from 'react-i18next';

import { useTimetableNotice } from '../../hooks/timetable/useTimetableNotice';
import { Banner } from '../common';

/** The progress or failure of the first install, or the warning about an old timetable. Nothing otherwise. */
export function TimetableBanner({ style }) {
  const { t } = useTranslation('timetable');
  const notice = useTimetableNotice();
  if (!notice) return null;
  const { phase, message, ...bannerProps } = notice;
  return <Banner {...bannerProps} message={phase ? t(`phases.${phase}`) : message} style={style} />;
}
