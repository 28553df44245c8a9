import { StyleSheet } from 'react-native';
import { Heading } from '../../components/Heading';
import { ListCardSegment } from '../../components/ListCardSegment';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { VirtualizedColumn } from '../../components/VirtualizedColumn';
import { MAX_ATTEMPT_COUNT } from '../../modules/history/attemptSchema';
import { useLocalization } from '../../modules/localization/useLocalization';
import { countCalendarDays } from '../../utils/calendarDays';
import { AttemptRow } from './AttemptRow';
import { useToday } from './useToday';

const RELATIVE_DAY_KEYS = ['history.today', 'history.yesterday'];

function isOnSameDay(attempt, neighbor) {
  return neighbor !== undefined && countCalendarDays(new Date(attempt.startedAt), new Date(neighbor.startedAt)) === 0;
}

function DayHeading({ date, today, isFirst }) {
  const { t, formatDate } = useLocalization();
  const relativeDayKey = RELATIVE_DAY_KEYS[countCalendarDays(date, today)];
  return (
    <Heading variant="overline" color="secondaryText" style={[styles.dayHeading, isFirst && styles.firstDayHeading]}>
      {relativeDayKey ? t(relativeDayKey) : formatDate(date)}
    </Heading>
  );
}

function RetentionNote() {
  const { t, formatNumber } = useLocalization();
  return (
    <Text variant="caption" color="secondaryText" isCentered style={styles.retentionNote}>
      {t('history.retention', { formattedCount: formatNumber(MAX_ATTEMPT_COUNT) })}
    </Text>
  );
}

/** Lists `attempts` under day headings. A row compares itself with its neighbors, so only mounted rows cost anything. */
export function AttemptList({ attempts, header }) {
  const today = useToday();

  function renderAttempt({ item: attempt, index }) {
    const isFirstOfDay = !isOnSameDay(attempt, attempts[index - 1]);
    return (
      <>
        {isFirstOfDay && <DayHeading date={new Date(attempt.startedAt)} today={today} isFirst={index === 0} />}
        <ListCardSegment isFirst={isFirstOfDay} isLast={!isOnSameDay(attempt, attempts[index + 1])}>
          <AttemptRow attempt={attempt} />
        </ListCardSegment>
      </>
    );
  }

  return (
    <VirtualizedColumn
      data={attempts}
      keyExtractor={({ id }) => id}
      renderItem={renderAttempt}
      ListHeaderComponent={header}
      ListFooterComponent={RetentionNote}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  firstDayHeading: { paddingTop: spacing.xs },
  retentionNote: { paddingTop: spacing.xl },
});
