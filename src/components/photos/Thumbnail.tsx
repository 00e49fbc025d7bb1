import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { t } from '@/i18n';
import { Photo } from './Photo';

interface Props {
  photoId: string;
  label: string;
  size?: number;
  onRemove?(): void;
}

/** A photo that enlarges when tapped. */
export function Thumbnail({ size = 88, onRemove, ...photo }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const remove = (): void => {
    setOpen(false);
    onRemove?.();
  };
  return (
    <>
      <Tap aria-label={t('photos.enlarge', { name: photo.label })} onPress={() => setOpen(true)}>
        <Photo {...photo} style={{ width: size, height: size }} />
      </Tap>
      {open && (
        <Sheet tall title={photo.label} onClose={() => setOpen(false)}>
          <Photo {...photo} whole style={styles.large} />
          {onRemove && (
            <Footer>
              <Button look="danger" icon="trash-outline" label={t('photos.remove')} onPress={remove} />
            </Footer>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ large: { flex: 1, borderRadius: 0 } });
