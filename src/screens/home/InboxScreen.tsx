import type { ReactElement } from 'react';
import { dayOf } from '@domain/time';
import { inboxSource, markOpened } from '@/api/notices';
import { InboxCard } from '@/components/inbox/InboxCard';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { nearDayText } from '@/i18n/format';

export function InboxScreen(): ReactElement {
  const { user } = useMember();
  const rows = usePaged((max) => inboxSource(user.id, max));
  const unread = rows.data?.filter(({ openedAt }) => openedAt === null) ?? [];
  const readAll = unread.length > 0 && (
    <Button
      look="plain"
      label={t('inbox.readAll')}
      onPress={() => unread.forEach(({ id }) => markOpened(id))}
    />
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
              <Text role="heading" aria-level={2} variant="label" color="muted">
                {nearDayText(dayOf(row.createdAt))}
              </Text>
            )}
            <InboxCard row={row} />
          </Column>
        )}
      </List>
    </Screen>
  );
}
