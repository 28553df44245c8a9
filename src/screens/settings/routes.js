import { LicenseDetailScreen } from './LicenseDetailScreen';
import { LicensesScreen } from './LicensesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'LicenseDetail', component: LicenseDetailScreen },
];
