import { useTranslation } from 'react-i18next';

import { Tag } from '../common';
import { SEVERITY_STYLES } from './severityStyles';

export function SeverityTag({ severity }) {
  const { t } = useTranslation('alerts');
  return <Tag label={t(`severity.${severity}`)} {...SEVERITY_STYLES[severity]} />;
}
