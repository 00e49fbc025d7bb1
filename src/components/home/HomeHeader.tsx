import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Cleaning } from '@domain/cleaning';
import { unreadSource } from '@/api/notices';
import { StatusPill } from '@/components/cleanings/StatusPill';
import { IconButton } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Inset } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText, nearDayText, placeText, windowText } from '@/i18n/format';
import { radius, space, themedStyles } from '@/theme';
import { Hero } from './Hero';
import { PushBanner } from './PushBanner';
import { SetAsideBanner } from './SetAsideBanner';

function Bell(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { user } = useMember();
  const count = useLive(unreadSource(user.id)).data?.length ?? 0;
  const unread = count > 9 ? '9+' : String(count);
  return (
    <View>
      <IconButton
        look="glass"
        icon="notifications-outline"
        label={count > 0 ? t('inbox.bell', { unread }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="label" color="heroDeep" center>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

function NextCleaning({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const navigation = useNavigation();
  return (
    <Tap
      onPress={() => navigation.navigate('Cleaning', { cleaningId: cleaning.id })}
      style={useStyles().featured}
    >
      <Row>
        <Text variant="label" color="accent" fill>
          {t('home.next')}
        </Text>
        <StatusPill cleaning={cleaning} />
      </Row>
      <Text variant="heading" color="onHero">
        {placeText(cleaning)}
      </Text>
      <IconLine
        icon="time-outline"
        color="onHeroMuted"
        text={`${nearDayText(cleaning.date)} · ${windowText(cleaning)}`}
      />
    </Tap>
  );
}

/** The top of both Homes. `children` follow the notices that both share. */
export function HomeHeader({
  next,
  children,
}: {
  next: Cleaning | undefined;
  children: ReactNode;
}): ReactElement {
  const { user, role } = useMember();

  return (
    <>
      <Hero>
        <Row gap="md">
          <Column gap="none" fill>
            <Text variant="small" color="onHeroMuted">
              {t(`role.${role}`)} · {dayText(useToday())}
            </Text>
            <Text role="heading" variant="title" color="onHero" numberOfLines={2}>
              {t('home.greeting', { name: user.displayName })}
            </Text>
          </Column>
          <Bell />
        </Row>
        {next && <NextCleaning cleaning={next} />}
      </Hero>
      <Inset>
        <ConnectionBanner />
        <PushBanner />
        <SetAsideBanner />
        {children}
      </Inset>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  featured: {
    gap: space.sm,
    padding: space.md + space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.heroGlass,
  },
}));
