import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { boardSource, ownApplicationsSource } from '@/api/postings';
import { profileSource } from '@/api/users';
import { ApplicationCard, BoardCard } from '@/components/postings/BoardCard';
import { Blank } from '@/components/ui/Blank';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Inset, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';

const VIEWS = ['inMyAreas', 'myApplications'] as const;

function Board({ areas }: { areas: string[] }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const postings = usePaged((max) => boardSource(areas, today, max));
  const editAreas = { label: t('postings.editAreas'), onPress: () => navigation.navigate('Profile') };
  return (
    <List
      live={postings}
      empty={<Blank icon="briefcase-outline" title={t('postings.emptyBoard')} action={editAreas} />}
    >
      {(posting) => <BoardCard posting={posting} />}
    </List>
  );
}

function Applications({ managerId }: { managerId: string }): ReactElement {
  const applications = usePaged((max) => ownApplicationsSource(managerId, max));
  return (
    <List
      live={applications}
      empty={
        <Blank
          icon="paper-plane-outline"
          title={t('postings.noApplications')}
          body={t('postings.noApplicationsBody')}
        />
      }
    >
      {(application) => <ApplicationCard application={application} />}
    </List>
  );
}

export function BoardScreen(): ReactElement {
  const { user } = useMember();
  const profile = useLive(profileSource(user.id));
  const [view, setView] = useState<(typeof VIEWS)[number]>('inMyAreas');
  return (
    <Screen title={t('postings.board')} subtitle={profile.data?.areas.map(regionText).join(' · ')}>
      <Inset>
        <Segments values={VIEWS} value={view} onChange={setView} labelOf={(each) => t(`postings.${each}`)} />
      </Inset>
      {view === 'inMyAreas' ? (
        <Loaded live={profile}>{({ areas }) => <Board areas={areas} />}</Loaded>
      ) : (
        <Applications managerId={user.id} />
      )}
    </Screen>
  );
}
