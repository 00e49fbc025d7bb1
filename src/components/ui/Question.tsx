import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { type Reply, usePrompts } from '@/store/prompts';
import { Button } from './Button';
import { Body } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `ask` is waiting on. */
export function Question(): ReactElement | null {
  const question = usePrompts((prompts) => prompts.question);
  const [given, setGiven] = useState<{ to: unknown; reply: Reply }>();
  if (!question) return null;
  const isClosing = given?.to === question;
  // iOS takes a picker or sheet down with the one that it was opened over, so the answer waits until this has gone.
  const answer = (reply: Reply) => (): void =>
    Platform.OS === 'ios' ? setGiven({ to: question, reply }) : question.answer(reply);
  return (
    <Sheet
      title={question.title}
      onClose={answer(null)}
      closing={isClosing}
      onClosed={() => isClosing && question.answer(given.reply)}
    >
      <Body>
        <Text>{question.body}</Text>
        <Button
          label={question.action}
          look={question.destructive ? 'danger' : 'solid'}
          onPress={answer('action')}
        />
        {question.other ? <Button label={question.other} look="soft" onPress={answer('other')} /> : null}
        <Button label={t('common.notNow')} look="plain" onPress={answer(null)} />
      </Body>
    </Sheet>
  );
}
