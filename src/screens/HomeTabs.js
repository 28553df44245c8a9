import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeHeader } from './HomeHeader';

const Tabs = createBottomTabNavigator();

export const tabRoutes = [
  { name: 'Learn', getComponent: () => require('./learn/LearnScreen').LearnScreen },
  { name: 'Equipment', getComponent: () => require('./equipment/EquipmentScreen').EquipmentScreen },
  { name: 'Practice', getComponent: () => require('./practice/PracticeScreen').PracticeScreen },
  { name: 'History', getComponent: () => require('./history/HistoryScreen').HistoryScreen },
];

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state, navigation }) => <HomeHeader tabState={state} navigation={navigation} />}
    >
      {tabRoutes.map((route) => (
        <Tabs.Screen key={route.name} {...route} />
      ))}
    </Tabs.Navigator>
  );
}
