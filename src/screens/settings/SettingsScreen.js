import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionTitle,
  StackHeader,
} from '../../components/common';
import { AppSettings } from '../../components/settings/AppSettings';
import { DeleteDataRow } from '../../components/settings/DeleteDataRow';
import { DeletionRequestRow } from '../../components/settings/DeletionRequestRow';
import { MobilitySettings } from '../../components/settings/MobilitySettings';
import { StorageBanner } from '../../components/settings/StorageBanner';
import { TimetableFreshness } from '../../components/timetable/TimetableFreshness';
import { SPACING } from '../../config/theme';
import { usePlatform } from '../../hooks/usePlatform';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { appVersion } = usePlatform();

  return (
    <Screen>
      <StackHeader title={t('common:settings')} />
      <ScreenScrollView>
        <StorageBanner />
        <SectionTitle title={t('sections.mobility')} />
        <MobilitySettings />
        <SectionTitle title={t('sections.app')} />
        <AppSettings />
        <SectionTitle title={t('sections.privacy')} />
        <RowGroup>
          <DeleteDataRow />
          <DeletionRequestRow />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('privacyNote')}
        </AppText>
        <SectionTitle title={t('sections.timetables')} />
        <TimetableFreshness />
        <SectionTitle title={t('sections.about')} />
        <RowGroup>
          <ListRow
            icon={Database}
            title={t('dataSources.title')}
            hasChevron
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow accessible icon={Info} title={t('version')} value={appVersion} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
