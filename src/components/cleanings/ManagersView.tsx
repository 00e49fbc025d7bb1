import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { askedAt, type Cleaning, isConfirmed, type Status } from '@domain/cleaning';
import { WayIn } from '@/components/places/PlaceInfo';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';
import { RefusedWork } from '@/components/run/RefusedWork';
import { Button } from '@/components/ui/Button';
import { useProgress } from '@/features/run/useProgress';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { AnswerButtons, ComingButtons } from './AnswerButtons';
import { CleaningBody } from './CleaningBody';

function BeginButton({
  cleaning: { id: cleaningId, date },
  status,
}: {
  cleaning: Cleaning;
  status: Status;
}): ReactElement {
  const navigation = useNavigation();
  const isEarly = useToday() < date;
  const label = t(status === 'accepted' ? 'run.open' : status === 'done' ? 'report.title' : 'run.continue');
  return (
    <Button
      label={isEarly ? t('run.opensOn', { day: dayText(date) }) : label}
      disabled={isEarly}
      onPress={() => navigation.navigate('Run', { cleaningId })}
    />
  );
}

/** A cleaning as a manager sees it: hers, or one that she is or will be asked for. */
export function ManagersView({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { user } = useMember();
  const status = useProgress(cleaning);
  const isHers = cleaning.managerId === user.id;
  const isAsked = askedAt(cleaning, user.id) !== null || cleaning.expectedId === user.id;
  const begin = isConfirmed(cleaning) && <BeginButton cleaning={cleaning} status={status} />;
  return (
    <CleaningBody
      cleaning={cleaning}
      footer={isAsked ? <AnswerButtons cleaning={cleaning} /> : begin}
      warnings={
        <>
          <InterruptedBanners cleaningId={cleaning.id} />
          <RefusedWork cleaningId={cleaning.id} />
        </>
      }
      hasChat={isHers}
    >
      {isHers && (isConfirmed(cleaning) || status === 'done') && <WayIn cleaning={cleaning} />}
      {isHers && status === 'accepted' && <ComingButtons cleaning={cleaning} />}
    </CleaningBody>
  );
}
