export const personalRoutes = [
  {
    name: 'Alerts',
    rootOfTab: 'AlertsTab',
    getComponent: () => require('../../screens/alerts/AlertsScreen').AlertsScreen,
  },
  {
    name: 'AlertDetail',
    getComponent: () => require('../../screens/alerts/AlertDetailScreen').AlertDetailScreen,
  },
  {
    name: 'Favorites',
    rootOfTab: 'FavoritesTab',
    getComponent: () => require('../../screens/favorites/FavoritesScreen').FavoritesScreen,
  },
  {
    name: 'Settings',
    isFullScreen: true,
    getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  },
  {
    name: 'DataSources',
    isFullScreen: true,
    getComponent: () => require('../../screens/settings/DataSourcesScreen').DataSourcesScreen,
  },
];
