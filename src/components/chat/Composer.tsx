import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { messageText } from '@domain/chat';
import { Input } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { capture } from '@/features/photos/capture';
import type { PhotoOrigin } from '@/features/photos/pick';
import { queue } from '@/features/queue';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useEditor';
import { t } from '@/i18n';
import { radius, space, TARGET } from '@/theme';

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const [typed, setTyped] = useState('');
  const hasText = typed.trim() !== '';
  const { data: text, error } = messageText.safeParse(typed);
  useLeaveGuard(hasText);

  const send = (): void => {
    if (text) queue.say(threadId, { text });
    setTyped('');
  };
  const attach = useAction((origin: PhotoOrigin) => capture(origin, { type: 'chat', threadId }));

  return (
    <Row gap="none" style={styles.bar}>
      <IconButton
        icon="camera-outline"
        label={t('photos.take')}
        disabled={attach.busy}
        onPress={() => attach.run('camera')}
      />
      <IconButton
        icon="image-outline"
        label={t('photos.fromLibrary')}
        busy={attach.busy}
        onPress={() => attach.run('library')}
      />
      <Column fill>
        <Input
          bare
          multiline
          scrollEnabled
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={typed}
          onChangeText={setTyped}
          error={hasText ? error?.issues[0]?.message : undefined}
          style={[styles.input, !hasText && styles.oneLine]}
        />
      </Column>
      <IconButton look="solid" icon="send" label={t('chat.send')} disabled={!text} onPress={send} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end', padding: space.sm, paddingLeft: space.xs },
  input: { minHeight: TARGET, maxHeight: 3 * TARGET, marginRight: space.sm, borderRadius: radius.xl },
  oneLine: { height: TARGET },
});
