import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { isOpen, isOverdue } from '@domain/cleaning';
import { addDays } from '@domain/time';
import { pastSource, upcomingSource } from '@/api/cleanings';
import { placesSource } from '@/api/places';
import { CleaningList } from '@/components/cleanings/CleaningList';
import { HeroPage } from '@/components/home/Hero';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HostAttention } from '@/components/home/HostAttention';
import { NoPlaces } from '@/components/places/NoPlaces';
import { Blank } from '@/components/ui/Blank';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Placeholder } from '@/components/ui/Loaded';
import { Segments } from '@/components/ui/Segments';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useNow, useToday } from '@/hooks/useNow';
import { t } from '@/i18n';

const VIEWS = ['upcoming', 'past'] as const;

function NothingUpcoming(): ReactElement {
  const places = useLive(placesSource(useMember().user.id)).data;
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
  const upcoming = usePaged((max) => upcomingSource('host', user.id, today, max)).data;
  const now = useNow();
  const next = upcoming?.find((cleaning) => isOpen(cleaning) && !isOverdue(cleaning, now));
  const hasWork = upcoming?.length
    ? upcoming.some(({ date, status }) => date <= addDays(today, 1) && status !== 'cancelled')
    : undefined;
  const shown = usePaged((max) =>
    view === 'past' ? pastSource(user.id, today, max) : upcomingSource('host', user.id, today, max),
  );

  const header = (
    <HomeHeader next={next?.trouble ? undefined : next}>
      <HostAttention hasWork={hasWork} />
      <Row>
        <Column fill>
          <Segments values={VIEWS} value={view} onChange={setView} labelOf={(each) => t(`home.${each}`)} />
        </Column>
        <IconButton
          look="soft"
          icon="wallet-outline"
          label={t('payments.title')}
          onPress={() => navigation.navigate('Payments')}
        />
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
      <NothingUpcoming />
    );

  return (
    <HeroPage>
      <CleaningList live={shown} header={header} empty={empty} latestFirst={view === 'past'} />
    </HeroPage>
  );
}
