import type { ReactElement } from 'react';
import { concernSource } from '@/api/cleanings';
import { TroubleCard } from '@/components/home/TroubleCard';
import { Blank } from '@/components/ui/Blank';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function ConcernScreen({ route }: ScreenProps<'Concern'>): ReactElement {
  const { concern } = route.params;
  const { user } = useMember();
  const cleanings = usePaged((max) => concernSource(concern, user.id, max));
  return (
    <Screen title={t(`home.concern.${concern}`)}>
      <List live={cleanings} empty={<Blank icon="checkmark-done" title={t('home.allSettled')} />}>
        {(cleaning) => <TroubleCard key={cleaning.id} cleaning={cleaning} />}
      </List>
    </Screen>
  );
}
