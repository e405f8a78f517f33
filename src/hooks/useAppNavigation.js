import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { getTabRoutes } from '../navigation/routes';

/** Navigation from any stack. The returned functions are stable. */
export function useAppNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    function openTabRoot(tabName, rootOptions) {
      const params = { screen: getTabRoutes(tabName)[0].name, pop: true, ...rootOptions };
      navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
    }
    return {
      /** Opens the first screen of a tab, and closes the screens above it. */
      openTab: (tabName) => openTabRoot(tabName, { merge: true }),
      /** Opens Plan with the given `origin` and `destination`. A field that is not given returns to its default. */
      openPlan: (places = {}) => openTabRoot('PlanTab', { params: places }),
      /** Like `openPlan`, but a field that is not given keeps its value. */
      updatePlan: (places) => openTabRoot('PlanTab', { params: places, merge: true }),
      /** Pushes a screen onto the current stack. The second tap of a double tap finds this screen covered, and is ignored. */
      pushScreen(name, params) {
        if (navigation.isFocused()) navigation.push(name, params);
      },
    };
  }, [navigation]);
}
