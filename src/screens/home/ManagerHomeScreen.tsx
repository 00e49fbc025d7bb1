import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { byUrgency, isConfirmed, isOverdue } from '@domain/cleaning';
import { uniqueById } from '@domain/lists';
import { type Day, monthOf } from '@domain/time';
import { managerMonthSource, managerOpenSource, offeredSource, upcomingSource } from '@/api/cleanings';
import { CleaningList } from '@/components/cleanings/CleaningList';
import { HeroPage } from '@/components/home/Hero';
import { HomeHeader } from '@/components/home/HomeHeader';
import { ManagerAttention } from '@/components/home/ManagerAttention';
import { MonthCalendar } from '@/components/home/MonthCalendar';
import { Blank } from '@/components/ui/Blank';
import { Heading } from '@/components/ui/Heading';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useQueue } from '@/features/queue';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useNow, useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';

const VIEWS = ['calendar', 'list'] as const;

export function ManagerHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked ?? today;
  const isCalendar = view === 'calendar';

  const open = useLive(managerOpenSource(user.id)).data ?? [];
  const upcoming = usePaged((max) => upcomingSource('manager', user.id, today, max));
  const month = useLive(isCalendar ? managerMonthSource(user.id, monthOf(day)) : null);
  const second = useLive(offeredSource('secondId', user.id)).data ?? [];
  const expected = useLive(offeredSource('expectedId', user.id)).data ?? [];
  const now = useNow();
  const unsentFinishes = useQueue(({ items }) =>
    items.flatMap((item) =>
      item.type === 'step' && item.step.action.type === 'finish' ? item.cleaningId : [],
    ),
  );
  const next = open
    .filter(
      (cleaning) =>
        isConfirmed(cleaning) && !isOverdue(cleaning, now) && !unsentFinishes.includes(cleaning.id),
    )
    .sort(byUrgency)[0];

  // Open cleanings are kept on the phone, so they show before the server answers.
  const listed = isCalendar ? month : upcoming;
  const known =
    listed.data || open.length > 0
      ? uniqueById([...expected, ...second, ...open, ...(listed.data ?? [])])
      : undefined;
  const shown = known?.filter(({ date }) => (isCalendar ? date === day : date >= today));

  const header = (
    <HomeHeader next={next}>
      <ManagerAttention open={uniqueById([...second, ...open])} />
      <Heading text={t('home.schedule')} />
      <Segments values={VIEWS} value={view} onChange={setView} labelOf={(each) => t(`home.${each}`)} />
      {isCalendar && <MonthCalendar day={day} cleanings={known ?? []} onChange={setPicked} />}
    </HomeHeader>
  );
  const findJobs = {
    label: t('home.findJobs'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Postings' }),
  };
  const empty = isCalendar ? (
    <Text color="muted" center>
      {t('home.freeDay', { day: dayText(day) })}
    </Text>
  ) : (
    <Blank icon="calendar-outline" title={t('home.noWork')} body={t('home.noWorkBody')} action={findJobs} />
  );

  return (
    <HeroPage>
      <CleaningList byDay live={{ ...listed, data: shown }} header={header} empty={empty} />
    </HeroPage>
  );
}
