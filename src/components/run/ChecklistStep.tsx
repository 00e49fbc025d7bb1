import { memo, type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ChecklistLine } from '@domain/place';
import { type Answer, answerForm } from '@domain/run';
import { FieldError } from '@/components/form/Field';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { Blank } from '@/components/ui/Blank';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Option } from '@/components/ui/Option';
import { Body } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import type { RunInHand } from '@/features/run/useRun';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { space } from '@/theme';
import { AnswerLine } from './AnswerLine';

interface ItemProps extends Pick<RunInHand, 'take'> {
  line: ChecklistLine;
  answer: Answer | undefined;
}

function NoteSheet({ line, answer, take, onClose }: ItemProps & { onClose(): void }): ReactElement {
  const form = useSubmitForm(answerForm, answer ?? { note: '' }, async (given) => {
    take({ type: 'answer', itemId: line.id, answer: given });
    onClose();
  });
  const {
    field: { value: done, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'done' });
  return (
    <Sheet title={line.label} onClose={onClose}>
      <Body footer={<Submit form={form} />}>
        <Row role="radiogroup" gap="xl">
          {[true, false].map((each) => (
            <Column key={String(each)} fill>
              <Option
                label={t(each ? 'run.itemDone' : 'run.itemNotDone')}
                selected={done === each}
                onPress={() => onChange(each)}
              />
            </Column>
          ))}
        </Row>
        <FieldError code={fieldState.error?.message} />
        <TextField control={form.control} name="note" label={t('common.note')} multiline />
      </Body>
    </Sheet>
  );
}

const Item = memo(function Item({
  line,
  answer,
  take,
  onNote,
}: ItemProps & { onNote(line: ChecklistLine): void }): ReactElement {
  const toggle = (): void => {
    // Unticking would drop the note, so an item that has one is changed in its sheet.
    if (answer?.note) onNote(line);
    else take({ type: 'answer', itemId: line.id, answer: answer ? null : { done: true, note: '' } });
  };
  return (
    <Card style={styles.item}>
      <Tap
        role="checkbox"
        aria-checked={answer?.done ?? false}
        aria-label={line.label}
        onPress={toggle}
        style={styles.tick}
      >
        <AnswerLine label={line.label} answer={answer} />
      </Tap>
      <IconButton
        icon="create-outline"
        look="quiet"
        label={t('run.noteFor', { name: line.label })}
        onPress={() => onNote(line)}
      />
    </Card>
  );
});

export function ChecklistStep({ run, take }: Pick<RunInHand, 'run' | 'take'>): ReactElement {
  const [noting, setNoting] = useState<ChecklistLine | null>(null);
  return (
    <>
      <List
        live={{ data: run.checklist }}
        empty={<Blank icon="checkbox-outline" title={t('checklist.empty')} body={t('run.nothingToDo')} />}
      >
        {(line, previous) => (
          <Column gap="sm">
            {line.zone !== previous?.zone && <Heading text={line.zone} />}
            <Item line={line} answer={run.answers[line.id]} take={take} onNote={setNoting} />
          </Column>
        )}
      </List>
      {noting && (
        <NoteSheet
          line={noting}
          answer={run.answers[noting.id]}
          take={take}
          onClose={() => setNoting(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs, paddingLeft: space.md },
  tick: { flex: 1, paddingVertical: space.xs },
});
