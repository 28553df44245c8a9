import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { countCalendarDays } from '../../utils/calendarDays';

/** Returns a Date on the current day. It is checked when the screen gains focus and when the app state changes. */
export function useToday() {
  const { system } = useServices();
  const [today, setToday] = useState(() => system.getCurrentDate());

  useFocusEffect(
    useCallback(() => {
      function refreshToday() {
        const currentDate = system.getCurrentDate();
        setToday((date) => (countCalendarDays(date, currentDate) === 0 ? date : currentDate));
      }
      refreshToday();
      const subscription = AppState.addEventListener('change', refreshToday);
      return () => subscription.remove();
    }, [system]),
  );

  return today;
}
