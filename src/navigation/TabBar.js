import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToastClearance } from '../components/common';
import { ActiveTripBanner } from '../components/trip/ActiveTripBanner';
import { SPACING } from '../config/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { TabBarItem } from './TabBarItem';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function openTab(route, isSelected) {
    // The tab's stack listens to this event, and returns to its root when the tab is already selected.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View>
      <ToastClearance>
        <ActiveTripBanner />
      </ToastClearance>
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            label={t(TABS[index].labelKey)}
            icon={TABS[index].icon}
            isSelected={index === state.index}
            onPress={() => openTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
