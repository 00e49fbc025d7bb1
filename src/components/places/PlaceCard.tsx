import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Accommodation, type Slot, SLOTS } from '@domain/place';
import { useManagerName } from '@/components/people/ManagerField';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { TitleLine } from '@/components/ui/TitleLine';
import { t } from '@/i18n';
import { regionText, won } from '@/i18n/format';

const TONES = { ok: 'success', failed: 'danger', none: 'warning', archived: 'neutral' } as const;

function SlotLine({ slot, managerId }: { slot: Slot; managerId: string | null }): ReactElement {
  return (
    <IconLine
      icon={slot === 'dedicated' ? 'person-outline' : 'people-outline'}
      text={`${t(`slot.${slot}`)}: ${useManagerName(managerId) ?? t('places.notSet')}`}
    />
  );
}

export function PlaceCard({ place }: { place: Accommodation }): ReactElement {
  const navigation = useNavigation();
  const state = place.archived ? 'archived' : place.syncStatus;
  return (
    <Card onPress={() => navigation.navigate('Place', { accommodationId: place.id })}>
      <Column gap="sm">
        <TitleLine title={place.name} amount={won(place.feeAmount)} />
        <IconLine icon="location-outline" text={regionText(place.region)} />
        {SLOTS.map((slot) => (
          <SlotLine key={slot} slot={slot} managerId={place[`${slot}ManagerId`]} />
        ))}
        <Row>
          <Pill label={t(`places.state.${state}`)} tone={TONES[state]} />
        </Row>
      </Column>
    </Card>
  );
}
