import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Unsent } from '@/components/run/Unsent';
import { Text } from '@/components/ui/Text';
import type { Line } from '@/features/chat/useConversation';
import { t } from '@/i18n';
import { recentText } from '@/i18n/format';
import { useOnline } from '@/store/connection';
import { radius, space, themedStyles } from '@/theme';

export const Bubble = memo(function Bubble({ line, mine }: { line: Line; mine: boolean }): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const { queued } = line;
  const stuck = queued && (queued.refusal || queued.stalled || !online);
  return (
    <View style={[styles.line, mine && styles.myLine]}>
      {!mine && (
        <Text variant="label" color="muted">
          {line.senderName}
        </Text>
      )}
      {line.photoId ? (
        <Thumbnail photoId={line.photoId} label={t('chat.photo')} size={180} />
      ) : (
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <Text selectable color={mine ? 'onPrimary' : 'text'}>
            {line.text}
          </Text>
        </View>
      )}
      {stuck ? (
        <>
          <Text variant="label" color="danger">
            {t('chat.notSent')}
          </Text>
          {queued.refusal && (
            <Text variant="small" color="danger">
              {t(`problem.${queued.refusal}`)}
            </Text>
          )}
          <Unsent item={queued} />
        </>
      ) : (
        <Text variant="small" color="muted">
          {queued ? t('chat.sending') : recentText(line.sentAt)}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  line: { alignItems: 'flex-start', gap: 2, paddingHorizontal: space.lg, paddingVertical: space.xs },
  myLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  mine: { borderBottomRightRadius: radius.sm, backgroundColor: colors.primary },
  theirs: { borderBottomLeftRadius: radius.sm, backgroundColor: colors.neutralTint },
}));
