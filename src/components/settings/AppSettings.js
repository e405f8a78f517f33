import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGES, preferencesChanged, selectPreferences, THEMES, TIME_FORMATS } from '../../store/preferencesSlice';
import { RowGroup } from '../common';
import { ChoiceRow } from './ChoiceRow';
import { NotificationSetting } from './NotificationSetting';

const CHOICES = [
  { field: 'timeFormat', icon: Clock, values: TIME_FORMATS },
  { field: 'language', icon: Languages, values: LANGUAGES },
  { field: 'theme', icon: SunMoon, values: THEMES },
];

export function AppSettings() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);

  const buildOption = (field, value) =>
    value === 'system'
      ? { value, label: t('system.label'), detail: t('system.detail') }
      : { value, label: t(`${field}.${value}`) };

  return (
    <RowGroup>
      <NotificationSetting />
      {CHOICES.map(({ field, icon, values }) => (
        <ChoiceRow
          key={field}
          icon={icon}
          title={t(`${field}.title`)}
          options={values.map((value) => buildOption(field, value))}
          selectedValues={[preferences[field]]}
          onSelect={(value) => dispatch(preferencesChanged({ [field]: value }))}
        />
      ))}
    </RowGroup>
  );
}
