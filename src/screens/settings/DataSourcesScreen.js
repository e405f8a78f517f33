import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup, Screen, ScreenScrollView, SectionTitle, StackHeader } from '../../components/common';
import { TimetableBanner } from '../../components/timetable/TimetableBanner';
import { BUNDLED_SOURCES } from '../../config/bundledSources';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function DataSourcesScreen() {
  const { t } = useTranslation('settings');
  const openUrl = useOpenUrl();
  const regionSources = useTimetable()?.region.dataSources ?? [];

  const renderSource = ({ name, publisher, licence, url }) => (
    <ListRow
      key={name}
      accessible
      role={url ? 'link' : undefined}
      title={name}
      subtitle={`${publisher} · ${licence}`}
      trailing={url ? <Icon icon={ExternalLink} size={16} color="control" /> : null}
      onPress={url ? () => openUrl(url) : undefined}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('dataSources.title')} />
      <ScreenScrollView>
        <TimetableBanner />
        {regionSources.length > 0 && (
          <>
            <SectionTitle title={t('dataSources.region')} />
            <RowGroup>{regionSources.map(renderSource)}</RowGroup>
          </>
        )}
        <SectionTitle title={t('dataSources.bundled')} />
        <RowGroup>
          {BUNDLED_SOURCES.map((source) => renderSource({ ...source, name: t(`dataSources.${source.id}`) }))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
