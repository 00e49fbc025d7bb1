import { type ReactElement, useDeferredValue, useState } from 'react';
import type { ManagerProfile } from '@domain/account';
import { uniqueById } from '@domain/lists';
import { searchKeyOf } from '@domain/managerSearch';
import { relationsSource } from '@/api/relations';
import { managersSource, profileSource } from '@/api/users';
import { SearchInput } from '@/components/form/TextField';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { Footer, Inset } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';
import { ProfileSummary } from './ProfileSummary';

interface Props {
  title: string;
  /** The place's region, or empty while it has none. */
  region: string;
  currentId: string | null;
  declinedIds?: string[];
  onPick(managerId: string): void;
  onClear?(): void;
  onClose(): void;
}

interface Listed {
  id: string;
  /** Read by its card, where the search has not brought it. */
  profile?: ManagerProfile;
}

type Mark = 'current' | 'declined' | 'stopped' | 'own';

function ManagerCard({
  id,
  profile: given,
  mark,
  onPick,
}: Listed & { mark: Mark | undefined; onPick(): void }): ReactElement | null {
  const profile = useLive(given ? null : profileSource(id)).data ?? given;
  if (!profile) return null;
  return (
    <Card label={profile.name}>
      <ProfileSummary profile={profile} />
      {mark && (
        <Row>
          <Pill
            tone={mark === 'declined' || mark === 'stopped' ? 'warning' : 'primary'}
            label={t(`managers.mark.${mark}`)}
          />
        </Row>
      )}
      {mark !== 'stopped' && <Button look="soft" label={t('common.choose')} onPress={onPick} />}
    </Card>
  );
}

export function ManagerPicker({
  title,
  region,
  currentId,
  declinedIds = [],
  onPick,
  onClear,
  onClose,
}: Props): ReactElement {
  const [area, setArea] = useState(region);
  const [name, setName] = useState('');
  const searched = useDeferredValue(name);
  const found = usePaged((max) => managersSource(area || null, searched, max));
  const relations = useLive(relationsSource('host', useMember().user.id)).data;
  const isSearching = searchKeyOf(searched) !== '';

  const own = (relations ?? [])
    .filter(({ managerId, stopped }) =>
      isSearching ? found.data?.some(({ id }) => id === managerId) : !stopped,
    )
    .sort((a, b) => Number(b.accepted) - Number(a.accepted));
  const data =
    found.data &&
    relations &&
    uniqueById<Listed>([
      ...own.map(({ managerId }) => ({ id: managerId })),
      ...found.data.map((profile) => ({ id: profile.id, profile })),
    ]);

  function markOf(managerId: string): Mark | undefined {
    const relation = relations?.find((each) => each.managerId === managerId);
    if (relation?.stopped) return 'stopped';
    if (managerId === currentId) return 'current';
    return declinedIds.includes(managerId) ? 'declined' : relation && 'own';
  }
  const andClose = (act: () => void) => (): void => {
    act();
    onClose();
  };
  const widen = { label: t('managers.searchEverywhere'), onPress: () => setArea('') };

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Inset>
        <SearchInput
          label={t('managers.search')}
          placeholder={t('managers.searchHint')}
          value={name}
          onChangeText={setName}
        />
        {region && !isSearching ? (
          <Segments
            values={[region, '']}
            value={area}
            onChange={setArea}
            labelOf={(id) => regionText(id) || t('managers.allAreas')}
          />
        ) : null}
      </Inset>
      <List
        live={{ ...found, data }}
        empty={
          <Blank
            icon="people-outline"
            title={t('managers.none')}
            body={t('managers.noneBody')}
            action={area && !isSearching ? widen : undefined}
          />
        }
      >
        {(listed) => (
          <ManagerCard {...listed} mark={markOf(listed.id)} onPick={andClose(() => onPick(listed.id))} />
        )}
      </List>
      {onClear && (
        <Footer>
          <Button look="plain" label={t('managers.leaveEmpty')} onPress={andClose(onClear)} />
        </Footer>
      )}
    </Sheet>
  );
}
