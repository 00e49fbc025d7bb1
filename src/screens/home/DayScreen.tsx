import type { ReactElement } from 'react';
import { uniqueById } from '@domain/lists';
import { daySource, offeredSource } from '@/api/cleanings';
import { CleaningList } from '@/components/cleanings/CleaningList';
import { SyncBanners } from '@/components/home/SyncBanners';
import { Blank } from '@/components/ui/Blank';
import { Inset, Screen } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { dayText, nearDayText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

/** One day as it is now, in both of the user's roles. */
export function DayScreen({ route }: ScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const { user, role } = useMember();
  const asHost = useLive(daySource('host', user.id, date));
  const asManager = useLive(daySource('manager', user.id, date)).data;
  const asSecond = useLive(offeredSource('secondId', user.id)).data?.filter(
    (cleaning) => cleaning.date === date,
  );
  const data =
    asHost.data && asManager && asSecond && uniqueById([...asHost.data, ...asManager, ...asSecond]);
  return (
    <Screen title={nearDayText(date)}>
      <CleaningList
        live={{ ...asHost, data }}
        header={
          role === 'host' ? (
            <Inset>
              <SyncBanners />
            </Inset>
          ) : undefined
        }
        empty={<Blank icon="calendar-outline" title={t('home.freeDay', { day: dayText(date) })} />}
      />
    </Screen>
  );
}
