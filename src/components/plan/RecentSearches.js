import History from 'lucide-react-native/icons/history';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SCREEN_PADDING, TOUCH_TARGET } from '../../config/theme';
import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { recentsCleared, recentsRestored, selectRecents } from '../../store/recentsSlice';
import { AppText, Divider, ListRow, SectionTitle, Touchable, useToast } from '../common';

export function RecentSearches({ onSelect }) {
  const { t } = useTranslation('plan');
  const dispatch = useDispatch();
  const showToast = useToast();
  const recents = useSelector(selectRecents);
  const getPlaceLabel = usePlaceLabel();

  function clearRecents() {
    dispatch(recentsCleared());
    showToast({
      message: t('recents.cleared'),
      action: { label: t('common:actions.undo'), onPress: () => dispatch(recentsRestored(recents)) },
    });
  }

  const clearButton = (
    <Touchable aria-label={t('recents.clear')} onPress={clearRecents} style={styles.clearButton}>
      <AppText variant="label" color="primary">
        {t('common:actions.clear')}
      </AppText>
    </Touchable>
  );

  return (
    <>
      <SectionTitle title={t('recents.title')} trailing={recents.length > 0 && clearButton} style={styles.title} />
      {recents.length === 0 && (
        <AppText variant="callout" color="textSecondary" style={styles.emptyText}>
          {t('recents.empty')}
        </AppText>
      )}
      {recents.map(({ id, origin, destination }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ListRow
            icon={History}
            title={getPlaceLabel(destination)}
            subtitle={origin.isMyLocation ? t('recents.fromMyLocation') : t('recents.from', { origin: origin.label })}
            hasChevron
            onPress={() => onSelect({ origin, destination })}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 0,
    marginBottom: 0,
  },
  clearButton: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  emptyText: { paddingHorizontal: SCREEN_PADDING },
});
