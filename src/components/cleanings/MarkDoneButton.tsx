import { type ReactElement, useState } from 'react';
import { type Cleaning, managersOf } from '@domain/cleaning';
import { unique } from '@domain/lists';
import { markDone } from '@/api/cleanings';
import { relationsSource } from '@/api/relations';
import { useManagerName } from '@/components/people/ManagerField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Option } from '@/components/ui/Option';
import { Body } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';

function Cleaner({
  managerId,
  ...choice
}: {
  managerId: string;
  selected: boolean;
  onPress(): void;
}): ReactElement | null {
  const name = useManagerName(managerId);
  return name === null ? null : <Option label={name} {...choice} />;
}

function WhoCleaned({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const relations = useLive(relationsSource('host', useMember().user.id)).data ?? [];
  const managerIds = unique([
    ...managersOf(cleaning),
    ...relations.filter(({ stopped }) => !stopped).map(({ managerId }) => managerId),
  ]);
  const [chosen, setChosen] = useState<string | null>();
  const save = useAction(() => markDone({ cleaningId: cleaning.id, managerId: chosen ?? null }));
  return (
    <Body
      footer={
        <Button
          label={t('cleaning.markDone')}
          disabled={chosen === undefined}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <Text color="muted">{t('cleaning.whoCleanedHelp')}</Text>
      <Column role="radiogroup" gap="none">
        {managerIds.map((id) => (
          <Cleaner key={id} managerId={id} selected={id === chosen} onPress={() => setChosen(id)} />
        ))}
        <Option
          label={t('cleaning.someoneElse')}
          detail={t('cleaning.nobodyCredited')}
          selected={chosen === null}
          onPress={() => setChosen(null)}
        />
      </Column>
    </Body>
  );
}

export function MarkDoneButton({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="soft" label={t('cleaning.markDone')} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={t('cleaning.whoCleaned')} onClose={() => setAsking(false)}>
          <WhoCleaned cleaning={cleaning} />
        </Sheet>
      )}
    </>
  );
}
