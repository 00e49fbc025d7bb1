import { type ReactElement, useDeferredValue, useState } from 'react';
import { managersSource } from '@/api/users';
import { SearchInput } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Blank } from '@/components/ui/Blank';
import { List } from '@/components/ui/List';
import { Footer, Inset } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { usePaged } from '@/hooks/useLive';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';
import { ProfileSummary } from './ProfileSummary';

interface Props {
  title: string;
  /** The place's region, or empty while it has none. */
  region: string;
  onPick(managerId: string): void;
  onClear?(): void;
  onClose(): void;
}

export function ManagerPicker({ title, region, onPick, onClear, onClose }: Props): ReactElement {
  const [area, setArea] = useState(region);
  const [name, setName] = useState('');
  const searched = useDeferredValue(name);
  const managers = usePaged((max) => managersSource(area || null, searched, max));
  const andClose = (act: () => void) => (): void => {
    act();
    onClose();
  };
  const widen = { label: t('managers.searchEverywhere'), onPress: () => setArea('') };

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Inset>
        <SearchInput label={t('managers.search')} value={name} onChangeText={setName} />
        {region ? (
          <Segments
            values={[region, '']}
            value={area}
            onChange={setArea}
            labelOf={(id) => regionText(id) || t('managers.allAreas')}
          />
        ) : null}
      </Inset>
      <List
        live={managers}
        empty={
          <Blank
            icon="people-outline"
            title={t('managers.none')}
            body={t('managers.noneBody')}
            action={area ? widen : undefined}
          />
        }
      >
        {(profile) => (
          <Card label={profile.name}>
            <ProfileSummary profile={profile} />
            <Button look="soft" label={t('common.choose')} onPress={andClose(() => onPick(profile.id))} />
          </Card>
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
