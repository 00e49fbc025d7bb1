import type { ReactElement } from 'react';
import { answerDeadline } from '@domain/assignment';
import type { Cleaning } from '@domain/cleaning';
import { answerRequest } from '@/api/cleanings';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { toast } from '@/store/prompts';

export function AnswerButtons({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const send = (answer: 'accept' | 'decline') => async (): Promise<void> => {
    await answerRequest({ cleaningId: cleaning.id, date: cleaning.date, answer });
    toast(t(`cleaning.answered.${answer}`));
  };
  const accept = useAction(send('accept'));
  const decline = useAction(send('decline'));
  return (
    <>
      <IconLine
        icon="hourglass-outline"
        color="warning"
        text={t('cleaning.answerBy', { when: momentText(answerDeadline(cleaning)) })}
      />
      <Row>
        <Column fill>
          <Button
            look="soft"
            label={t('cleaning.decline')}
            busy={decline.busy}
            disabled={accept.busy}
            onPress={decline.run}
          />
        </Column>
        <Column fill>
          <Button
            label={t('cleaning.accept')}
            busy={accept.busy}
            disabled={decline.busy}
            onPress={accept.run}
          />
        </Column>
      </Row>
    </>
  );
}
