import type { ReactElement } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { answerDeadline } from '@domain/deadlines';
import { answerRequest, sayOnMyWay } from '@/api/cleanings';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconLine } from '@/components/ui/Icon';
import { type Action, useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { confirm, toast } from '@/store/prompts';

/** Declining a request, or handing back a cleaning. Either asks first. */
function useDecline({ id: cleaningId, date }: Cleaning, kind: 'decline' | 'cannotCome'): Action<void> {
  return useAction(async () => {
    const question = {
      title: t(`answer.${kind}.title`),
      body: t(`answer.${kind}.body`),
      action: t(`answer.${kind}.action`),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await answerRequest({ cleaningId, date, answer: 'decline' });
    toast(t(`answer.${kind}.done`));
  });
}

function termsOf(cleaning: Cleaning): string {
  const deadline = answerDeadline(cleaning);
  if (cleaning.status === 'accepted') return t('answer.takeOver');
  if (cleaning.secondId) return t('answer.firstHasIt');
  return Number.isFinite(deadline) ? t('answer.by', { when: momentText(deadline) }) : t('answer.now');
}

export function AnswerButtons({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const decline = useDecline(cleaning, 'decline');
  const accept = useAction(async () => {
    await answerRequest({ cleaningId: cleaning.id, date: cleaning.date, answer: 'accept' });
    toast(t('answer.accepted'));
  });
  return (
    <>
      {cleaning.expectedId ? (
        <IconLine icon="calendar-outline" text={t('answer.ahead')} />
      ) : (
        <IconLine icon="hourglass-outline" color="warning" text={termsOf(cleaning)} />
      )}
      <ButtonRow>
        <Button
          look="soft"
          label={t('answer.decline.action')}
          busy={decline.busy}
          disabled={accept.busy}
          onPress={decline.run}
        />
        <Button label={t('answer.accept')} busy={accept.busy} disabled={decline.busy} onPress={accept.run} />
      </ButtonRow>
    </>
  );
}

/** What a confirmed manager can say until she starts. */
export function ComingButtons({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { id: cleaningId, date, steps, onMyWayAt } = cleaning;
  const cannotCome = useDecline(cleaning, 'cannotCome');
  const coming = useAction(() => sayOnMyWay({ cleaningId, date }));
  return (
    <ButtonRow>
      <Button
        look="danger"
        label={t('answer.cannotCome.action')}
        busy={cannotCome.busy}
        onPress={cannotCome.run}
      />
      {steps.nudge && onMyWayAt === null ? (
        <Button label={t('answer.onMyWay')} busy={coming.busy} onPress={coming.run} />
      ) : null}
    </ButtonRow>
  );
}
