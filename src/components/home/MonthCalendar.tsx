import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { Cleaning } from '@domain/cleaning';
import { groupBy } from '@domain/lists';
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
  marking?: { dots?: unknown[]; selected?: boolean };
  onPress?(date?: DateData): void;
}

// The library's own day is too small for a thumb, and takes "today" from the phone's zone.
function DayCell({ date, marking, onPress }: DayProps): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  if (!date) return null;
  const { dots = [], selected } = marking ?? {};
  const marked = dots.length > 0;
  const name = dayText(date.dateString);
  return (
    <Tap
      aria-label={marked ? `${name}, ${t('home.cleanings', { count: dots.length })}` : name}
      onPress={() => onPress?.(date)}
      style={[styles.day, date.dateString === today && styles.today, selected && styles.selected]}
    >
      <Text variant={marked ? 'strong' : 'body'} color={selected ? 'onPrimary' : 'text'}>
        {date.day}
      </Text>
      {marked && (
        <View style={styles.count}>
          <Text variant="label" color="heroDeep" center maxFontSizeMultiplier={1.15}>
            {dots.length}
          </Text>
        </View>
      )}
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
  const marks = Object.fromEntries(
    [...groupBy(busy, ({ date }) => date)].map(([date, ofDay]) => [
      date,
      { dots: ofDay.map(({ id }) => ({ key: id, color: '' })) },
    ]),
  );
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
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
