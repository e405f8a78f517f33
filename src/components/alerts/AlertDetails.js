import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { resolveAlertSubjects } from '../../utils/alerts/alertMatching';
import { getLineName } from '../../utils/lines/lineName';
import { AppText, Button, Card, LineBadge, ListRow, RowGroup, SectionTitle, Tag } from '../common';
import { StopRow } from '../timetable/StopRow';
import { AlertPeriodRows } from './AlertPeriodRows';
import { SeverityTag } from './SeverityTag';

export function AlertDetails({ alert }) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { lines, stops } = resolveAlertSubjects(alert, useTimetable());

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.tags}>
          <SeverityTag severity={alert.severity} />
          <Tag tone="neutral" label={t(`state.${alert.state}`)} />
        </View>
        <AppText variant="title" role="heading" selectable>
          {alert.header}
        </AppText>
        {alert.description !== '' && alert.description !== alert.header && (
          <AppText selectable>{alert.description}</AppText>
        )}
        {alert.url && (
          <Button variant="secondary" icon={ExternalLink} label={t('detail.link')} onPress={() => openUrl(alert.url)} />
        )}
      </Card>
      <AlertPeriodRows alert={alert} />
      {lines.length > 0 && (
        <>
          <SectionTitle title={t('detail.lines', { count: lines.length })} />
          <RowGroup>
            {lines.map((line) => (
              <ListRow
                key={line.id}
                leading={<LineBadge line={line} size="large" />}
                title={getLineName(line)}
                subtitle={line.network.name}
                hasChevron
                onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {stops.length > 0 && (
        <>
          <SectionTitle title={t('detail.stops', { count: stops.length })} />
          <RowGroup>
            {stops.map((stop) => (
              <StopRow
                key={stop.id}
                stop={stop}
                onPress={() => navigation.navigate('StopDepartures', { stopId: stop.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
