import { Screen } from '../../components/Screen';

export function PracticeScreen() {
  return <Screen />;
}
