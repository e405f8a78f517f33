import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { Skeleton } from '../common';
import { FavoriteDepartureRow } from './FavoriteDepartureRow';
import { FavoriteDeparturesContext } from './FavoriteDeparturesContext';
import { NoDeparturesText } from './NoDeparturesText';

/** The height of a row with a line badge, so that loading moves nothing. */
const ROW_HEIGHT = 26;

/** Extends the row's touch target. Screen readers read each departure, and open the stop from the row. */
export function FavoriteDepartures({ stopId, ...pressProps }) {
  const stop = useTimetable().getParentStop(stopId);
  // Undefined while loading.
  const departures = use(FavoriteDeparturesContext)[stopId];
  return (
    <Pressable accessible={false} tabIndex={-1} style={styles.list} {...pressProps}>
      {!departures && ['100%', '80%'].map((width) => <Skeleton key={width} width={width} height={ROW_HEIGHT} />)}
      {departures?.length === 0 && <NoDeparturesText stop={stop} />}
      {departures?.map((departure) => (
        <FavoriteDepartureRow key={departure.key} departure={departure} />
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
