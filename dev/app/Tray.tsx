import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { COLUMN, space } from '@/theme';
import { tapListeners, usePhone } from './phone';

const dismiss = (): void => usePhone.setState({ shown: null });

/** Stands in for the phone's notification tray. */
export function Tray(): ReactElement | null {
  const push = usePhone((phone) => phone.shown);
  if (!push) return null;
  const open = (): void => {
    dismiss();
    tapListeners.forEach((listener) => listener(push.data));
  };
  return (
    <View testID="tray" style={styles.tray}>
      <Card style={styles.card}>
        <Tap onPress={open} style={styles.text}>
          <Text variant="strong">{push.title}</Text>
          <Text variant="small">{push.body}</Text>
        </Tap>
        <IconButton icon="close" look="quiet" label="Dismiss push" onPress={dismiss} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { ...COLUMN, position: 'absolute', top: 0, padding: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  text: { flex: 1 },
});
