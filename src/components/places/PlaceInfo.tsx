import { type ReactElement, useState } from 'react';
import type { Cleaning } from '@domain/cleaning';
import type { AccessInfo } from '@domain/place';
import { accessSource, manualSource } from '@/api/places';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { placeText } from '@/i18n/format';
import { ManualView } from './ManualView';

function AccessFields({
  access,
  fields,
}: {
  access: AccessInfo;
  fields: (keyof AccessInfo)[];
}): ReactElement[] {
  return fields.map((field) => (
    <Column key={field} gap="none">
      <Text variant="label" color="muted">
        {t(`access.${field}`)}
      </Text>
      <Text selectable variant={field === 'doorCode' && access.doorCode ? 'title' : 'body'}>
        {access[field] || t('places.notSet')}
      </Text>
    </Column>
  ));
}

function Details({ accommodationId }: { accommodationId: string }): ReactElement {
  const manual = useLive(manualSource(accommodationId)).data;
  return (
    <Loaded
      live={useLive(accessSource(accommodationId))}
      gone={<Blank icon="lock-closed-outline" title={t('access.endedTitle')} body={t('access.endedBody')} />}
    >
      {(access) => (
        <Body>
          <Card title={t('placeTab.access')}>
            <AccessFields access={access} fields={['address', 'doorCode', 'instructions']} />
          </Card>
          {manual && (
            <Card title={t('placeTab.manual')}>
              {manual.text.trim() ? (
                <ManualView manual={manual} />
              ) : (
                <Text color="muted">{t('manual.none')}</Text>
              )}
            </Card>
          )}
        </Body>
      )}
    </Loaded>
  );
}

/** A button that shows a manager the address, door code and manual over whatever they are doing. */
export function PlaceInfo({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="soft" icon="key-outline" label={t('access.placeInfo')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall title={placeText(cleaning)} onClose={() => setOpen(false)}>
          <ConnectionBanner inset />
          <Details accommodationId={cleaning.accommodationId} />
        </Sheet>
      )}
    </>
  );
}

/** What a manager needs at the door. */
export function WayIn({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const access = useLive(accessSource(cleaning.accommodationId)).data;
  return (
    <Card label={t('access.wayIn')}>
      {access && <AccessFields access={access} fields={['address', 'doorCode']} />}
      <PlaceInfo cleaning={cleaning} />
    </Card>
  );
}
