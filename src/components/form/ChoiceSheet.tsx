import { type ReactElement, useState } from 'react';
import { Blank } from '@/components/ui/Blank';
import { List } from '@/components/ui/List';
import { Option } from '@/components/ui/Option';
import { Inset } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/i18n';
import { SearchInput } from './TextField';

export interface Choices {
  /** The ids that match what has been typed. */
  search(text: string): string[];
  labelOf(id: string): string;
}

interface Props {
  title: string;
  choices: Choices;
  chosen?: string | null;
  onChoose(id: string): void;
  onClose(): void;
}

export function ChoiceSheet({ title, choices, chosen, onChoose, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const choose = (id: string): void => {
    onChoose(id);
    onClose();
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Inset>
        <SearchInput label={t('common.search')} value={text} onChangeText={setText} />
      </Inset>
      <List
        live={{ data: choices.search(text).map((id) => ({ id })) }}
        empty={<Blank icon="search" title={t('common.noMatch')} />}
      >
        {({ id }) => (
          <Option label={choices.labelOf(id)} selected={id === chosen} onPress={() => choose(id)} />
        )}
      </List>
    </Sheet>
  );
}
