import { useTranslation } from 'react-i18next';

import { describeStop } from '../../utils/timetable/stopPlace';
import { AppText, ListRow, MODE_ICONS } from '../common';
import { LineBadgeList } from '../lines/LineBadgeList';

/** A stop with its network, town and lines. Other props go to `ListRow`. */
export function StopRow({ stop, ...rowProps }) {
  const { t } = useTranslation('timetable');
  const description = describeStop(stop);
  const lineNames = stop.lines.map((line) => line.shortName).join(', ');
  return (
    <ListRow
      aria-label={t('stopLabel', { name: stop.name, description, lines: lineNames, count: stop.lines.length })}
      icon={MODE_ICONS[stop.mode]}
      tone="primary"
      title={stop.name}
      subtitle={
        <>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
          <LineBadgeList lines={stop.lines} />
        </>
      }
      {...rowProps}
    />
  );
}
