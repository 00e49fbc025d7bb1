import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { usePhotoUri } from '@/features/photos/usePhotoUri';
import { radius, themedStyles } from '@/theme';

interface Props {
  photoId: string;
  label: string;
  whole?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Photo({ photoId, label, whole, style }: Props): ReactElement {
  const uri = usePhotoUri(photoId);
  return (
    <View style={[useStyles().frame, style]}>
      {uri ? (
        // Kept off the disk, so that nothing of one account's is left for the next.
        <Image
          source={{ uri, cacheKey: photoId }}
          cachePolicy="memory"
          accessibilityLabel={label}
          contentFit={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={uri === null ? 'cloud-offline-outline' : 'image-outline'} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.neutralTint,
  },
}));
