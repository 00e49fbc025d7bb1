import { type ReactElement, useState } from 'react';
import { groupBy, unique } from '@domain/lists';
import type { RunPhotoKind } from '@domain/photo';
import type { ChecklistLine } from '@domain/place';
import { Refusal } from '@domain/refusal';
import { MAX_PHOTOS_PER_KIND, photosOf } from '@domain/run';
import { Field } from '@/components/form/Field';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Body } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { capture } from '@/features/photos/capture';
import type { RunInHand } from '@/features/run/useRun';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

interface Props extends RunInHand {
  kind: RunPhotoKind;
  checklist: ChecklistLine[];
}

export function PhotoStep({ cleaning, run, take, kind, checklist }: Props): ReactElement {
  const [zone, setZone] = useState('');
  const photos = photosOf(run, kind);
  const zones = unique(checklist.map((line) => line.zone));
  const add = useAction(async () => {
    if (photos.length >= MAX_PHOTOS_PER_KIND) throw new Refusal('too_many_photos');
    await capture('camera', { type: 'run', cleaning, kind, zone: zone || null });
  });

  return (
    <Body>
      <Text color="muted">{t(`run.${kind}Help`)}</Text>
      {zones.length > 0 && (
        <Field label={t('run.zone')}>
          <Segments
            values={['', ...zones]}
            value={zone}
            onChange={setZone}
            labelOf={(name) => name || t('run.wholePlace')}
          />
        </Field>
      )}
      <Button look="soft" icon="camera-outline" label={t('photos.add')} busy={add.busy} onPress={add.run} />
      {[...groupBy(photos, (photo) => photo.zone)].map(([name, taken]) => (
        <Card key={name ?? ''} title={name ?? t('run.wholePlace')}>
          <Row wrap>
            {taken.map(({ id }) => (
              <Thumbnail
                key={id}
                photoId={id}
                label={t(`photos.${kind}`)}
                onRemove={() => take({ type: 'removePhoto', photoId: id })}
              />
            ))}
          </Row>
        </Card>
      ))}
      <Text variant="small" color="muted" center>
        {t('run.photoCount', { taken: photos.length, limit: MAX_PHOTOS_PER_KIND })}
      </Text>
    </Body>
  );
}
