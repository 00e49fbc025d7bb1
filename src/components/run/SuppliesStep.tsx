import type { ReactElement } from 'react';
import { MAX_QUANTITY } from '@domain/fields';
import { placeListSource } from '@/api/places';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Blank } from '@/components/ui/Blank';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { RunInHand } from '@/features/run/useRun';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';

export function SuppliesStep({ cleaning, run, take }: RunInHand): ReactElement {
  const supplies = useLive(placeListSource(cleaning.accommodationId, 'supplies'));
  // A shortage outlives its supply, and must still be there to withdraw.
  const deleted = Object.entries(run.shortages)
    .filter(([id]) => !supplies.data?.some((supply) => supply.id === id))
    .map(([id, { name }]) => ({ id, name, minQty: null }));
  return (
    <List
      live={{ ...supplies, data: supplies.data && [...supplies.data, ...deleted] }}
      empty={<Blank icon="cube-outline" title={t('supplies.empty')} body={t('run.nothingToDo')} />}
    >
      {({ id, name, minQty }) => {
        const missing = run.shortages[id]?.missingQty ?? 0;
        const report = (missingQty: number): boolean =>
          take({ type: 'shortage', supplyItemId: id, name, missingQty });
        return (
          <Card label={name}>
            <Row>
              <Column gap="none" fill>
                <Text variant="strong">{name}</Text>
                <Text variant="small" color="muted">
                  {minQty === null ? t('run.supplyDeleted') : t('run.shouldHave', { quantity: minQty })}
                </Text>
                <Text variant="label" color={missing > 0 ? 'danger' : 'success'}>
                  {missing > 0 ? t('run.missing', { quantity: missing }) : t('run.enough')}
                </Text>
              </Column>
              <IconButton
                look="soft"
                icon="remove"
                label={t('run.fewerMissing', { name })}
                disabled={missing === 0}
                onPress={() => report(missing - 1)}
              />
              <IconButton
                look="soft"
                icon="add"
                label={t('run.moreMissing', { name })}
                disabled={missing === MAX_QUANTITY}
                onPress={() => report(missing + 1)}
              />
            </Row>
          </Card>
        );
      }}
    </List>
  );
}
