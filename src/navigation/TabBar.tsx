import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { UnreadDot } from '@/components/ui/UnreadDot';
import { useActiveThreads } from '@/features/chat/useThreads';
import { useQueue } from '@/features/queue';
import { itemsOf } from '@/features/queue/state';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';
import type { TabRoutes } from './routes';

const ICONS = {
  Home: 'home',
  Places: 'bed',
  Earnings: 'wallet',
  Chats: 'chatbubbles',
  Postings: 'briefcase',
  Settings: 'settings',
} as const;

function ChatMark(): ReactElement | null {
  const styles = useStyles();
  const hasRefused = useQueue(({ items }) => itemsOf(items, 'message').some(({ refusal }) => refusal));
  return useActiveThreads().unreadIds.length > 0 || hasRefused ? <UnreadDot style={styles.unread} /> : null;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { role } = useMember();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { marginBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const label = t(name === 'Postings' && role === 'manager' ? 'tab.Board' : `tab.${name}`);
        const color = active ? 'primary' : 'muted';
        return (
          <Tap
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={22} color={color} />
            <Text
              variant={active ? 'label' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
            {name === 'Chats' && <ChatMark />}
            <View style={[styles.dot, active && styles.activeDot]} />
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: space.md,
    marginTop: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  dot: { width: 5, height: 5, borderRadius: radius.full },
  unread: { position: 'absolute', top: space.xs, left: '62%' },
  activeDot: { backgroundColor: colors.primary },
}));
