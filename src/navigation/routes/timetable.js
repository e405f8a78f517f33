export const timetableRoutes = [
  { name: 'Lines', rootOfTab: 'LinesTab', getComponent: () => require('../../screens/lines/LinesScreen').LinesScreen },
  { name: 'LineDetail', getComponent: () => require('../../screens/lines/LineDetailScreen').LineDetailScreen },
  {
    name: 'StopDepartures',
    getComponent: () => require('../../screens/departures/StopDeparturesScreen').StopDeparturesScreen,
  },
  {
    name: 'DepartureDetail',
    getComponent: () => require('../../screens/departures/DepartureDetailScreen').DepartureDetailScreen,
  },
];
