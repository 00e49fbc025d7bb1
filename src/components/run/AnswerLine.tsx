import type { ReactElement } from 'react';
import type { Answer } from '@domain/run';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

const OPEN = { name: 'ellipse-outline', color: 'outline' } as const;
const DONE = { name: 'checkmark-circle', color: 'success' } as const;
const NOT_DONE = { name: 'close-circle', color: 'danger' } as const;

export function AnswerLine({ label, answer }: { label: string; answer: Answer | undefined }): ReactElement {
  const mark = answer && (answer.done ? DONE : NOT_DONE);
  return (
    <Row gap="md">
      <Icon size={24} {...(mark ?? OPEN)} />
      <Column gap="none" fill>
        <Text>{label}</Text>
        {answer?.note ? (
          <Text variant="small" color={answer.done ? 'muted' : 'danger'}>
            {answer.done ? answer.note : `${t('run.itemNotDone')}: ${answer.note}`}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
