import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack() {
    // The second tap of a double tap would close the screen below too.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={goBack} />;
}
