import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { placesSource } from '@/api/places';
import { NoPlaces } from '@/components/places/NoPlaces';
import { PlaceCard } from '@/components/places/PlaceCard';
import { IconButton } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';

export function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const places = useLive(placesSource(useMember().user.id));
  const actions = (
    <>
      {places.data?.some((place) => !place.archived) && (
        <IconButton
          icon="create-outline"
          label={t('places.editAll')}
          onPress={() => navigation.navigate('PlaceEditor', { edit: 'all' })}
        />
      )}
      <IconButton
        look="solid"
        icon="add"
        label={t('places.add')}
        onPress={() => navigation.navigate('PlaceEditor')}
      />
    </>
  );
  return (
    <Screen title={t('places.title')} actions={actions}>
      <List live={places} empty={<NoPlaces />}>
        {(place) => <PlaceCard place={place} />}
      </List>
    </Screen>
  );
}
