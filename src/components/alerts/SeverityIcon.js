import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../common';
import { SEVERITY_STYLES } from './severityStyles';

export function SeverityIcon({ severity }) {
  const { t } = useTranslation('alerts');
  const { icon, tone } = SEVERITY_STYLES[severity];
  return (
    <View accessible role="img" aria-label={t(`severityLabel.${severity}`)}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}
