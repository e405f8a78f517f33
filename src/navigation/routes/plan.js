export const planRoutes = [
  { name: 'Plan', rootOfTab: 'PlanTab', getComponent: () => require('../../screens/plan/PlanScreen').PlanScreen },
];
