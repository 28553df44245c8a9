export const settingsRoutes = [
  { name: 'Settings', getComponent: () => require('./SettingsScreen').SettingsScreen },
  { name: 'Privacy', getComponent: () => require('./PrivacyScreen').PrivacyScreen },
  { name: 'Licenses', getComponent: () => require('./LicensesScreen').LicensesScreen },
  { name: 'LicenseDetail', getComponent: () => require('./LicenseDetailScreen').LicenseDetailScreen },
];
