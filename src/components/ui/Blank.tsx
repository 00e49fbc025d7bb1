import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: ButtonProps;
}

export function Blank({ icon, title, body, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.ring}>
        <IconDisc name={icon} size={76} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {body ? (
        <Text color="muted" center>
          {body}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.md },
  ring: {
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { marginTop: space.md, minWidth: 200 },
}));
