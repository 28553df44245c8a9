import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EquipmentScreen } from './equipment/EquipmentScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { HomeHeader } from './HomeHeader';
import { LearnScreen } from './learn/LearnScreen';
import { PracticeScreen } from './practice/PracticeScreen';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state, navigation }) => <HomeHeader tabState={state} navigation={navigation} />}
    >
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Equipment" component={EquipmentScreen} />
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
