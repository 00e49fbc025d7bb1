import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { askedAt, byUrgency, type Cleaning } from '@domain/cleaning';
import { dayOf } from '@domain/time';
import { AnswerButtons, ComingButtons } from '@/components/cleanings/AnswerButtons';
import { CleaningCard, CleaningSummary } from '@/components/cleanings/CleaningCard';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';
import { RefusedWork } from '@/components/run/RefusedWork';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Tap } from '@/components/ui/Tap';
import { useProgress } from '@/features/run/useProgress';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText, nearDayText, placeText, windowText } from '@/i18n/format';
import { AttentionCard } from './AttentionCard';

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

function NudgeCard({ cleaning }: { cleaning: Cleaning }): ReactElement | null {
  const navigation = useNavigation();
  if (useProgress(cleaning) !== 'accepted') return null;
  return (
    <AttentionCard
      tone="danger"
      icon="alarm"
      title={t('answer.coming')}
      lines={[placeText(cleaning), `${nearDayText(cleaning.date)} · ${windowText(cleaning)}`]}
      onPress={() => navigation.navigate('Cleaning', { cleaningId: cleaning.id })}
    >
      <ComingButtons cleaning={cleaning} />
    </AttentionCard>
  );
}

/** What needs the manager, the most pressing first. `open` is all that she holds or is asked for. */
export function ManagerAttention({ open }: { open: Cleaning[] }): ReactElement {
  const { user } = useMember();
  const today = useToday();
  const [unfolded, setUnfolded] = useState(false);
  const requests = open.filter((cleaning) => askedAt(cleaning, user.id) !== null).sort(byUrgency);
  const held = open.filter((cleaning) => !requests.includes(cleaning));
  const nudged = held.filter(
    ({ steps, onMyWayAt }) => steps.nudge && dayOf(steps.nudge) === today && onMyWayAt === null,
  );
  const earlier = held.filter(({ date }) => date < today);
  return (
    <>
      {nudged.map((cleaning) => (
        <NudgeCard key={cleaning.id} cleaning={cleaning} />
      ))}
      {requests.length > 0 && <Heading text={t('home.requests')} />}
      {requests
        .sort((a, b) => Number(a.date < today) - Number(b.date < today))
        .map((cleaning) => (
          <RequestCard key={cleaning.id} cleaning={cleaning} />
        ))}
      <InterruptedBanners />
      <RefusedWork />
      {earlier.length > 0 && (
        <Banner
          text={t('home.overdue', { count: earlier.length, shown: String(earlier.length) })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded && earlier.map((cleaning) => <CleaningCard key={cleaning.id} cleaning={cleaning} />)}
    </>
  );
}
