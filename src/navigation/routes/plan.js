export const planRoutes = [
  { name: 'Plan', rootOfTab: 'PlanTab', getComponent: () => require('../../screens/plan/PlanScreen').PlanScreen },
  { name: 'Results', getComponent: () => require('../../screens/plan/ResultsScreen').ResultsScreen },
  {
    name: 'PlaceSearch',
    isFullScreen: true,
    getComponent: () => require('../../screens/plan/PlaceSearchScreen').PlaceSearchScreen,
    options: { animation: 'fade', animationDuration: 150 },
  },
  {
    name: 'ItineraryDetail',
    isFullScreen: true,
    getComponent: () => require('../../screens/plan/ItineraryDetailScreen').ItineraryDetailScreen,
  },
];
