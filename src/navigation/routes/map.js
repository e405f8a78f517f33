export const mapRoutes = [
  {
    name: 'AroundMe',
    rootOfTab: 'AroundMeTab',
    getComponent: () => require('../../screens/nearby/AroundMeScreen').AroundMeScreen,
  },
  {
    name: 'ChooseOnMap',
    isFullScreen: true,
    getComponent: () => require('../../screens/map/ChooseOnMapScreen').ChooseOnMapScreen,
  },
  {
    name: 'ActiveTrip',
    isFullScreen: true,
    getComponent: () => require('../../screens/trip/ActiveTripScreen').ActiveTripScreen,
  },
];
