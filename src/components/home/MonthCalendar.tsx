import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { Cleaning } from '@domain/cleaning';
import { type Day, monthOf, weekdayNames } from '@domain/time';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { MonthPicker } from '@/components/ui/MonthPicker';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { language, t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { radius, space, themedStyles } from '@/theme';

interface DayProps {
  date?: DateData;
  marking?: { marked?: boolean; selected?: boolean };
  onPress?(date?: DateData): void;
}

// The library's own day is too small for a thumb, and takes "today" from the phone's zone.
function DayCell({ date, marking, onPress }: DayProps): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  if (!date) return null;
  const { marked, selected } = marking ?? {};
  const name = dayText(date.dateString);
  return (
    <Tap
      aria-label={marked ? t('home.dayWithCleanings', { day: name }) : name}
      onPress={() => onPress?.(date)}
      style={[styles.day, date.dateString === today && styles.today, selected && styles.selected]}
    >
      <Text variant={marked ? 'strong' : 'body'} color={selected ? 'onPrimary' : 'text'}>
        {date.day}
      </Text>
      {marked && <View style={[styles.dot, selected && styles.selectedDot]} />}
    </Tap>
  );
}

function Weekdays(): ReactElement {
  return (
    <Row gap="none">
      {weekdayNames(language()).map((name) => (
        <Text key={name} variant="small" color="muted" center fill>
          {name}
        </Text>
      ))}
    </Row>
  );
}

const GRID = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface Props {
  day: Day;
  /** The cleanings of that day's month. */
  cleanings: Cleaning[];
  onChange(day: Day): void;
}

export function MonthCalendar({ day, cleanings, onChange }: Props): ReactElement {
  const styles = useStyles();
  const busy = cleanings.filter(({ status }) => status !== 'cancelled');
  const marks = Object.fromEntries(busy.map(({ date }) => [date, { marked: true }]));
  return (
    <Card style={styles.card}>
      <MonthPicker month={monthOf(day)} onChange={(month) => onChange(`${month}-01`)} />
      <Calendar
        key={monthOf(day)}
        current={day}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={DayCell}
        markedDates={{ ...marks, [day]: { ...marks[day], selected: true } }}
        onDayPress={({ dateString }) => onChange(dateString)}
        theme={GRID}
        style={styles.grid}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  // Seven 48-point days need nearly all of a 360-point screen.
  card: { gap: 0, marginHorizontal: -space.md, paddingHorizontal: 0, paddingVertical: space.xs },
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: { alignItems: 'center', borderRadius: radius.full, borderWidth: 3, borderColor: colors.surface },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: space.xs,
    width: 5,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
