import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { COLUMN, radius, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Fills the screen, as a list inside needs. */
  tall?: boolean;
  /** Takes it down while it is still rendered. iOS then calls `onClosed`. */
  closing?: boolean;
  onClosed?(): void;
  children: ReactNode;
}

/** A panel from the bottom edge. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, closing, onClosed, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      visible={!closing}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <View style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" look="quiet" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { padding: space.sm, paddingLeft: space.lg },
}));
