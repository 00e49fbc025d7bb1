import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

export function Avatar({
  name,
  photoId,
  large,
}: {
  name: string;
  photoId?: string | null;
  large?: boolean;
}): ReactElement {
  const styles = useStyles();
  const style = [styles.disc, large && styles.large];
  if (photoId) return <Photo photoId={photoId} label={t('profile.photo')} style={style} />;
  return (
    <View aria-hidden style={style}>
      <Text variant={large ? 'display' : 'strong'} color="primary">
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  large: { width: 84, height: 84, alignSelf: 'center' },
}));
