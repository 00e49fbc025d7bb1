import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { byUrgency } from '@domain/cleaning';
import { addDays } from '@domain/time';
import { type Concern, concernSource, unacceptedSource } from '@/api/cleanings';
import { Banner } from '@/components/ui/Banner';
import { IconLine } from '@/components/ui/Icon';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { QuestionCards, useQuestions } from './QuestionCards';
import { SyncBanners, useFailingPlaces } from './SyncBanners';
import { TroubleCard } from './TroubleCard';

const COUNTED = 20;
const CARDS = 3;

function CountBanner({
  concern,
  count,
  more,
}: {
  concern: Concern;
  count: number;
  more: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  if (count <= 0) return null;
  return (
    <Banner
      text={t(`home.${concern}`, { count, shown: `${count}${more ? '+' : ''}` })}
      onPress={() => navigation.navigate('Concern', { concern })}
    />
  );
}

/** What needs the host, each with its action, or one calm line. `hasWork` is whether today or tomorrow has a cleaning. */
export function HostAttention({ hasWork }: { hasWork: boolean | undefined }): ReactElement {
  const { user } = useMember();
  const today = useToday();
  const troubled = useLive(concernSource('urgent', user.id, COUNTED)).data;
  const overdue = useLive(concernSource('overdue', user.id, COUNTED)).data;
  const unaccepted = useLive(unacceptedSource(user.id, today)).data;
  const isCalm = [troubled, overdue, useQuestions(), useFailingPlaces()].every((list) => list?.length === 0);

  const pressing = [
    ...(troubled ?? []),
    ...(overdue ?? []).filter(({ date }) => date >= addDays(today, -1)),
  ].sort(byUrgency);
  // What can still be saved comes before what is already late.
  const cards = [
    ...pressing.filter(({ date }) => date >= today),
    ...pressing.filter(({ date }) => date < today),
  ].slice(0, CARDS);
  const unassigned = troubled?.filter(({ trouble }) => trouble === 'unassigned') ?? [];
  const others =
    troubled?.filter((cleaning) => !unassigned.includes(cleaning) && !cards.includes(cleaning)) ?? [];
  const more = troubled?.length === COUNTED;

  if (isCalm && unaccepted?.length)
    return <Banner tone="warning" icon="hourglass" text={t('home.awaiting')} />;
  if (isCalm && unaccepted && hasWork !== undefined)
    return (
      <IconLine
        icon="checkmark-circle"
        color="success"
        text={t(hasWork ? 'home.covered' : 'home.nothingSoon')}
      />
    );
  return (
    <>
      {cards.map((cleaning) => (
        <TroubleCard key={cleaning.id} cleaning={cleaning} />
      ))}
      <CountBanner concern="urgent" count={others.length} more={more} />
      <CountBanner concern="unassigned" count={unassigned.length} more={more} />
      <CountBanner concern="overdue" count={overdue?.length ?? 0} more={overdue?.length === COUNTED} />
      <QuestionCards />
      <SyncBanners />
    </>
  );
}
