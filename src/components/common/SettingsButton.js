import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={Settings} label={t('settings')} onPress={() => navigation.navigate('Settings')} />;
}
