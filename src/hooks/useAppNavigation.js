import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Navigation to a tab from any stack. Screens above the target are closed. */
export function useAppNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    const openTab = (tabName, params) => navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
    return {
      openTab,
      /** Opens Plan with the given `origin` and `destination`. A field that is not given returns to its default. */
      openPlan: (places = {}) => openTab('PlanTab', { screen: 'Plan', params: places, pop: true }),
      /** Like `openPlan`, but a field that is not given keeps its value. */
      updatePlan: (places) => openTab('PlanTab', { screen: 'Plan', params: places, pop: true, merge: true }),
    };
  }, [navigation]);
}
