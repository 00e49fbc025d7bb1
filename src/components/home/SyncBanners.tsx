import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Accommodation } from '@domain/place';
import { failingPlacesSource } from '@/api/places';
import { Banner } from '@/components/ui/Banner';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';

const SHOWN = 3;

export const useFailingPlaces = (): Accommodation[] | undefined =>
  useLive(failingPlacesSource(useMember().user.id, SHOWN + 1)).data;

export function SyncBanners(): ReactElement[] | undefined {
  const navigation = useNavigation();
  return useFailingPlaces()?.map(({ id, name, syncError }, index) =>
    index < SHOWN ? (
      <Banner
        key={id}
        tone="warning"
        icon="sync"
        text={t('home.syncFailed', { name })}
        detail={syncError ? t(`syncError.${syncError}`) : undefined}
        onPress={() => navigation.navigate('Place', { accommodationId: id })}
      />
    ) : (
      <Banner
        key={id}
        tone="warning"
        icon="sync"
        text={t('home.moreSyncsFailed')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Places' }, { pop: true })}
      />
    ),
  );
}
