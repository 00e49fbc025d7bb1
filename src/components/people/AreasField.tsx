import { type ReactElement, useState } from 'react';
import { unique } from '@domain/lists';
import { REGION_CHOICES } from '@/components/form/ChoiceField';
import { ChoiceSheet } from '@/components/form/ChoiceSheet';
import { FieldError } from '@/components/form/Field';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { suggestArea } from '@/features/location/suggestArea';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';
import { confirm } from '@/store/prompts';

interface Props {
  areas: string[];
  error?: string;
  onChange(areas: string[]): void;
}

export function AreasField({ areas, error, onChange }: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const add = (area: string): void => onChange(unique([...areas, area]));
  const suggest = useAction(async () => {
    const area = await suggestArea();
    if (
      await confirm({ title: regionText(area), body: t('profile.suggested'), action: t('profile.addArea') })
    )
      add(area);
  });

  return (
    <Card title={t('profile.areas')}>
      <Column gap="none">
        {areas.map((area) => (
          <Row key={area}>
            <Text fill>{regionText(area)}</Text>
            <IconButton
              icon="close"
              look="quiet"
              label={t('common.remove', { name: regionText(area) })}
              onPress={() => onChange(areas.filter((other) => other !== area))}
            />
          </Row>
        ))}
        <FieldError code={error} />
      </Column>
      <Button look="soft" icon="add" label={t('profile.addArea')} onPress={() => setAdding(true)} />
      <Button
        look="plain"
        icon="locate-outline"
        label={t('profile.suggest')}
        busy={suggest.busy}
        onPress={suggest.run}
      />
      {adding && (
        <ChoiceSheet
          title={t('profile.addArea')}
          choices={REGION_CHOICES}
          onChoose={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
