import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { usePrompts } from '@/store/prompts';
import { Button } from './Button';
import { Body } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `confirm` is waiting on. */
export function Question(): ReactElement | null {
  const question = usePrompts((prompts) => prompts.question);
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={() => question.answer(false)}>
      <Body>
        <Text>{question.body}</Text>
        <Button
          label={question.action}
          look={question.destructive ? 'danger' : 'solid'}
          onPress={() => question.answer(true)}
        />
        <Button label={t('common.notNow')} look="plain" onPress={() => question.answer(false)} />
      </Body>
    </Sheet>
  );
}
