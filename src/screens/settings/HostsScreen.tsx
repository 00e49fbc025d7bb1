import type { ReactElement } from 'react';
import type { Relation } from '@domain/relation';
import { relationsSource, stopWorkingWith } from '@/api/relations';
import { Avatar } from '@/components/people/Avatar';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';

function HostCard({ relation: { hostId, hostName: name, stopped } }: { relation: Relation }): ReactElement {
  const toggle = useAction(async () => {
    const question = {
      title: t('hosts.stopTitle', { name }),
      body: t('hosts.stopBody'),
      action: t('hosts.stop'),
    };
    if (stopped || (await confirm({ ...question, destructive: true })))
      await stopWorkingWith({ hostId, stopped: !stopped });
  });
  return (
    <Card label={name}>
      <Row gap="md">
        <Avatar name={name} />
        <Text variant="strong" fill>
          {name}
        </Text>
        {stopped && <Pill tone="neutral" label={t('hosts.stopped')} />}
      </Row>
      <Button
        look={stopped ? 'soft' : 'danger'}
        label={t(stopped ? 'hosts.undo' : 'hosts.stop')}
        busy={toggle.busy}
        onPress={toggle.run}
      />
    </Card>
  );
}

export function HostsScreen(): ReactElement {
  const { user } = useMember();
  const { data, error } = useLive(relationsSource('manager', user.id));
  return (
    <Screen title={t('hosts.title')}>
      <List
        live={{ data: data?.filter(({ hostId }) => hostId !== user.id), error }}
        empty={<Blank icon="people-outline" title={t('hosts.empty')} body={t('hosts.emptyBody')} />}
      >
        {(relation) => <HostCard relation={relation} />}
      </List>
    </Screen>
  );
}
