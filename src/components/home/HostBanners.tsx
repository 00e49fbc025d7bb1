import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Accommodation } from '@domain/place';
import { type Concern, concernSource } from '@/api/cleanings';
import { Banner } from '@/components/ui/Banner';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';

const COUNTED = 99;

function ConcernBanner({ concern }: { concern: Concern }): ReactElement | null {
  const navigation = useNavigation();
  const count = useLive(concernSource(concern, useMember().user.id, useToday(), COUNTED + 1)).data?.length;
  if (!count) return null;
  const text = t(`home.${concern}`, { count, shown: count > COUNTED ? `${COUNTED}+` : String(count) });
  return <Banner text={text} onPress={() => navigation.navigate('Concern', { concern })} />;
}

export function HostBanners({ places }: { places: Accommodation[] }): ReactElement {
  const navigation = useNavigation();
  const [failed, ...alsoFailed] = places.filter((place) => place.syncError && !place.archived);
  return (
    <>
      <ConcernBanner concern="unassigned" />
      <ConcernBanner concern="overdue" />
      {failed?.syncError && (
        <Banner
          tone="warning"
          icon="sync"
          text={t(alsoFailed.length > 0 ? 'home.syncsFailed' : 'home.syncFailed', {
            name: failed.name,
            more: alsoFailed.length,
          })}
          detail={t(`syncError.${failed.syncError}`)}
          onPress={() => navigation.navigate('Place', { accommodationId: failed.id })}
        />
      )}
    </>
  );
}
