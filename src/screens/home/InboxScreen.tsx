import type { ReactElement } from 'react';
import { dayOf } from '@domain/time';
import { inboxSource, readInbox, unreadSource } from '@/api/notices';
import { InboxCard } from '@/components/inbox/InboxCard';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { nearDayText } from '@/i18n/format';

export function InboxScreen(): ReactElement {
  const { user } = useMember();
  const rows = usePaged((max) => inboxSource(user.id, max));
  const hasUnread = Boolean(useLive(unreadSource(user.id)).data?.length);
  const markAll = useAction(() => readInbox({}));
  const readAll = hasUnread && (
    <Button look="plain" label={t('inbox.readAll')} busy={markAll.busy} onPress={markAll.run} />
  );
  return (
    <Screen title={t('inbox.title')} actions={readAll}>
      <List
        live={rows}
        empty={<Blank icon="notifications-outline" title={t('inbox.empty')} body={t('inbox.emptyBody')} />}
      >
        {(row, previous) => (
          <Column gap="sm">
            {(!previous || dayOf(previous.createdAt) !== dayOf(row.createdAt)) && (
              <Heading minor text={nearDayText(dayOf(row.createdAt))} />
            )}
            <InboxCard row={row} />
          </Column>
        )}
      </List>
    </Screen>
  );
}
