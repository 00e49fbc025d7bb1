import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { toggled } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { placesSource } from '@/api/places';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Option } from '@/components/ui/Option';
import { Body, Screen } from '@/components/ui/Screen';
import { copySetup, SETUP_PARTS, type SetupPart } from '@/features/places/copySetup';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { toast } from '@/store/prompts';

function CopyForm({ fromId, others }: { fromId: string; others: Accommodation[] }): ReactElement {
  const navigation = useNavigation();
  const [parts, setParts] = useState<SetupPart[]>([...SETUP_PARTS]);
  const [ids, setIds] = useState<string[]>([]);
  const isAll = ids.length === others.length;
  const copy = useAction(async () => {
    const outcome = await copySetup(
      fromId,
      parts,
      others.filter(({ id }) => ids.includes(id)),
    );
    if (outcome) toast(t(`copy.${outcome}`), outcome === 'copied' ? 'success' : 'danger');
    if (outcome === 'copied') navigation.goBack();
  });
  return (
    <Body
      footer={
        <Button
          label={t('copy.action')}
          disabled={parts.length === 0 || ids.length === 0}
          busy={copy.busy}
          onPress={copy.run}
        />
      }
    >
      <Card title={t('copy.what')}>
        <Column gap="none">
          {SETUP_PARTS.map((part) => (
            <Option
              key={part}
              several
              label={t(`placeTab.${part}`)}
              selected={parts.includes(part)}
              onPress={() => setParts(toggled(parts, part))}
            />
          ))}
        </Column>
      </Card>
      <Card title={t('copy.where')}>
        <Column gap="none">
          <Option
            several
            label={t('copy.all')}
            selected={isAll}
            onPress={() => setIds(isAll ? [] : others.map(({ id }) => id))}
          />
          {others.map(({ id, name }) => (
            <Option
              key={id}
              several
              label={name}
              selected={ids.includes(id)}
              onPress={() => setIds(toggled(ids, id))}
            />
          ))}
        </Column>
      </Card>
    </Body>
  );
}

export function CopySetupScreen({ route }: ScreenProps<'CopySetup'>): ReactElement {
  const { accommodationId } = route.params;
  const places = useLive(placesSource(useMember().user.id));
  const others = places.data?.filter(({ id, archived }) => id !== accommodationId && !archived);
  return (
    <Screen title={t('copy.title')} subtitle={places.data?.find(({ id }) => id === accommodationId)?.name}>
      <Loaded live={{ ...places, data: others }}>
        {(found) =>
          found.length > 0 ? (
            <CopyForm fromId={accommodationId} others={found} />
          ) : (
            <Blank icon="bed-outline" title={t('copy.noOthers')} body={t('copy.noOthersBody')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
