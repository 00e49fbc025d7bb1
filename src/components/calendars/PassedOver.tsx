import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Feed } from '@domain/feeds/feed';
import { unique, uniqueById } from '@domain/lists';
import { placeCleaningsSource } from '@/api/cleanings';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';

/** The coming events that sync took for no stay. A block is often a guest who booked directly. */
export function PassedOver({ feed }: { feed: Feed }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const all = feed.calendars.flatMap(({ passedOver, platform }) =>
    passedOver.map((nights) => ({ ...nights, platform, id: `${nights.checkOut} ${nights.checkIn}` })),
  );
  const events = uniqueById(all.filter(({ checkOut }) => checkOut >= today)).sort((a, b) =>
    a.id.localeCompare(b.id),
  );
  const { user } = useMember();
  const cleanings = useLive(events.length > 0 ? placeCleaningsSource(user.id, feed.id, today) : null).data;
  if (events.length === 0) return null;

  return (
    <Card title={t('feed.passedOver')}>
      <Text variant="small" color="muted">
        {t('feed.passedOverHelp')}
      </Text>
      {events.map(({ id, checkIn, checkOut, platform }) => {
        const days = unique([checkIn, checkOut]).map(dayText).join(' – ');
        return (
          <Row key={id} role="group" aria-label={days}>
            <Column gap="none" fill>
              <Text variant="label">{days}</Text>
              <Text variant="small" color="muted">
                {t(`feed.platform.${platform}`)}
              </Text>
            </Column>
            {cleanings?.some(({ date, status }) => date === checkOut && status !== 'cancelled') ? (
              <Pill tone="success" label={t('feed.hasCleaning')} />
            ) : (
              <Button
                look="soft"
                label={t('cleaning.add')}
                onPress={() =>
                  navigation.navigate('AddCleaning', { accommodationId: feed.id, date: checkOut })
                }
              />
            )}
          </Row>
        );
      })}
    </Card>
  );
}
