import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { HostQuestion } from '@domain/question';
import { dismissQuestion, questionsSource } from '@/api/questions';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { AttentionCard } from './AttentionCard';

const SHOWN = 20;

export const useQuestions = (): HostQuestion[] | undefined =>
  useLive(questionsSource(useMember().user.id, useToday(), SHOWN)).data;

function QuestionCard({
  question: { id, kind, accommodationId, placeName, date },
}: {
  question: HostQuestion;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const dismiss = useAction(() => dismissQuestion(id));
  const title = t(`question.${kind}.title`);

  function answer(): void {
    if (kind === 'change_code') navigation.navigate('Place', { accommodationId, tab: 'access' });
    else if (kind === 'offered_run') navigation.navigate('OfferedRun', { offerId: id });
    else
      navigation.navigate('AddCleaning', {
        accommodationId,
        date: kind === 'guest_arrived' ? today : date,
        questionId: id,
      });
  }

  return (
    <AttentionCard
      tone="warning"
      icon="help-circle"
      title={title}
      lines={[placeName, t(`question.${kind}.body`, { day: dayText(date) })]}
    >
      <ButtonRow>
        {kind !== 'offered_run' && (
          <Button look="soft" label={t(`question.${kind}.no`)} busy={dismiss.busy} onPress={dismiss.run} />
        )}
        <Button label={t(`question.${kind}.yes`)} onPress={answer} />
      </ButtonRow>
    </AttentionCard>
  );
}

/** What only the host can settle: all of it, or one place's. */
export function QuestionCards({ accommodationId }: { accommodationId?: string }): ReactElement[] | undefined {
  return useQuestions()
    ?.filter((question) => !accommodationId || question.accommodationId === accommodationId)
    .map((question) => <QuestionCard key={question.id} question={question} />);
}
