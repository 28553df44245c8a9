import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { HomeHeader } from './HomeHeader';

const HISTORY_PRELOAD_DELAY_MS = 1200;

const Tabs = createBottomTabNavigator();

export const tabRoutes = [
  { name: 'Learn', getComponent: () => require('./learn/LearnScreen').LearnScreen },
  { name: 'Equipment', getComponent: () => require('./equipment/EquipmentScreen').EquipmentScreen },
  { name: 'Practice', getComponent: () => require('./practice/PracticeScreen').PracticeScreen },
  { name: 'History', getComponent: () => require('./history/HistoryScreen').HistoryScreen },
];

function TabBar({ state, navigation }) {
  // History has the slowest first render, so it is mounted in the background after launch.
  useEffect(() => {
    const timeoutId = setTimeout(() => navigation.preload('History'), HISTORY_PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation]);
  return <HomeHeader tabState={state} navigation={navigation} />;
}

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {tabRoutes.map((route) => (
        <Tabs.Screen key={route.name} {...route} />
      ))}
    </Tabs.Navigator>
  );
}
