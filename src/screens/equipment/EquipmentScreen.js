import { Screen } from '../../components/Screen';

export function EquipmentScreen() {
  return <Screen />;
}
