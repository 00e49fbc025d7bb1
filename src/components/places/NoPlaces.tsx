import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Blank } from '@/components/ui/Blank';
import { t } from '@/i18n';

export function NoPlaces(): ReactElement {
  const navigation = useNavigation();
  const add = { label: t('places.addFirst'), onPress: () => navigation.navigate('PlaceEditor') };
  return <Blank icon="bed-outline" title={t('places.empty')} body={t('places.emptyBody')} action={add} />;
}
