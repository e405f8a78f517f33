import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LineBadge, Touchable } from '../common';

/** The lines of a stop, each of which opens its detail. */
export function StopLines({ lines }) {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {lines.map((line) => (
        <Touchable
          key={line.id}
          aria-label={t('lineName', { name: line.shortName })}
          onPress={() => pushScreen('LineDetail', { lineId: line.id })}
          style={styles.target}
        >
          <LineBadge line={line} style={styles.badge} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const TARGET_INSET = 3;

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -SPACING.xs },
  content: { paddingHorizontal: SCREEN_PADDING - TARGET_INSET },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: TARGET_INSET },
  badge: { minWidth: TOUCH_TARGET - 2 * TARGET_INSET, minHeight: 28 },
});
