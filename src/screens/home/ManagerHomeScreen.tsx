import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Cleaning, isOverdue, isConfirmed } from '@domain/cleaning';
import { type Day, monthOf } from '@domain/time';
import { managerMonthSource, managerOpenSource, upcomingSource } from '@/api/cleanings';
import { AnswerButtons } from '@/components/cleanings/AnswerButtons';
import { CleaningCard, CleaningSummary } from '@/components/cleanings/CleaningCard';
import { HeroPage } from '@/components/home/Hero';
import { HomeHeader } from '@/components/home/HomeHeader';
import { MonthCalendar } from '@/components/home/MonthCalendar';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';
import { Card } from '@/components/ui/Card';
import { Blank } from '@/components/ui/Blank';
import { List } from '@/components/ui/List';
import { Segments } from '@/components/ui/Segments';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText, placeText } from '@/i18n/format';

const VIEWS = ['calendar', 'list'] as const;

function RequestCard({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card label={t('home.requestFor', { name: placeText(cleaning), day: dayText(cleaning.date) })}>
      <Tap onPress={() => navigation.navigate('Cleaning', { cleaningId: cleaning.id })}>
        <CleaningSummary cleaning={cleaning} />
      </Tap>
      <AnswerButtons cleaning={cleaning} />
    </Card>
  );
}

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
  const requests = open.filter(({ status }) => status === 'requested');
  const underway = open.filter(isConfirmed);

  // Open cleanings are kept on the phone, so they stand in until the server answers.
  const listed = isCalendar ? month : upcoming;
  const known = listed.data ?? (underway.length > 0 ? open : undefined);
  const shown = known?.filter(({ date }) => (isCalendar ? date === day : date >= today));

  const header = (
    <HomeHeader next={underway.find((cleaning) => !isOverdue(cleaning, today))}>
      <InterruptedBanners />
      {underway
        .filter((cleaning) => isOverdue(cleaning, today))
        .map((cleaning) => (
          <CleaningCard key={cleaning.id} cleaning={cleaning} />
        ))}
      {requests.length > 0 && (
        <Text role="heading" aria-level={2} variant="heading">
          {t('home.requests')}
        </Text>
      )}
      {requests.map((cleaning) => (
        <RequestCard key={cleaning.id} cleaning={cleaning} />
      ))}
      <Text role="heading" aria-level={2} variant="heading">
        {t('home.schedule')}
      </Text>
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
      <List live={{ ...listed, data: shown }} header={header} empty={empty}>
        {(cleaning) => <CleaningCard cleaning={cleaning} />}
      </List>
    </HeroPage>
  );
}
