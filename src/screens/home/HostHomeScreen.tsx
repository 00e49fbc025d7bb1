import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { isOpen } from '@domain/cleaning';
import type { Accommodation } from '@domain/place';
import { pastSource, upcomingSource } from '@/api/cleanings';
import { placesSource } from '@/api/places';
import { CleaningCard } from '@/components/cleanings/CleaningCard';
import { HeroPage } from '@/components/home/Hero';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HostBanners } from '@/components/home/HostBanners';
import { NoPlaces } from '@/components/places/NoPlaces';
import { IconButton } from '@/components/ui/Button';
import { Blank } from '@/components/ui/Blank';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Placeholder } from '@/components/ui/Loaded';
import { Segments } from '@/components/ui/Segments';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';

const VIEWS = ['upcoming', 'past'] as const;

function NothingUpcoming({ places }: { places: Accommodation[] | undefined }): ReactElement {
  const navigation = useNavigation();
  if (!places) return <Placeholder />;
  const active = places.filter((place) => !place.archived);
  const place = active.find(({ syncStatus }) => syncStatus === 'none') ?? active[0];
  if (!place) return <NoPlaces />;
  const link = {
    label: t('home.linkCalendar'),
    onPress: () => navigation.navigate('Place', { accommodationId: place.id }),
  };
  return (
    <Blank
      icon="calendar-outline"
      title={t('home.noCleanings')}
      body={t('home.noCleaningsBody')}
      action={link}
    />
  );
}

export function HostHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const places = useLive(placesSource(user.id)).data;
  const next = usePaged((max) => upcomingSource('host', user.id, today, max)).data?.find(isOpen);
  const shown = usePaged((max) =>
    view === 'past' ? pastSource(user.id, today, max) : upcomingSource('host', user.id, today, max),
  );

  const header = (
    <HomeHeader next={next}>
      {places && <HostBanners places={places} />}
      <Row>
        <Column fill>
          <Segments values={VIEWS} value={view} onChange={setView} labelOf={(each) => t(`home.${each}`)} />
        </Column>
        <IconButton
          look="solid"
          icon="add"
          label={t('cleaning.add')}
          onPress={() => navigation.navigate('AddCleaning')}
        />
      </Row>
    </HomeHeader>
  );
  const empty =
    view === 'past' ? (
      <Blank icon="time-outline" title={t('home.noPast')} body={t('home.noPastBody')} />
    ) : (
      <NothingUpcoming places={places} />
    );

  return (
    <HeroPage>
      <List live={shown} header={header} empty={empty}>
        {(cleaning) => <CleaningCard cleaning={cleaning} />}
      </List>
    </HeroPage>
  );
}
