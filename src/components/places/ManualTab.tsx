import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  type Format,
  FORMATS,
  type Manual,
  manualForm,
  type TextRange,
  toggleFormat,
  withText,
} from '@domain/manual';
import type { Accommodation } from '@domain/place';
import { isSame } from '@domain/rebase';
import { manualSource, saveManual } from '@/api/places';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';
import { ManualView } from './ManualView';

function ManualForm({ accommodationId, stored }: { accommodationId: string; stored: Manual }): ReactElement {
  const form = useStoredEditor(
    manualForm,
    stored,
    (edited) => (isSame(edited, stored) ? Promise.resolve() : saveManual(accommodationId, edited)),
    'stay',
  );
  const [text, marks] = useWatch({ control: form.control, name: ['text', 'marks'] });
  const manual = { text, marks };
  const [selection, setSelection] = useState<TextRange>({ start: text.length, end: text.length });

  function set(edited: Manual): void {
    for (const field of ['marks', 'text'] as const)
      form.setValue(field, edited[field], { shouldDirty: true, shouldValidate: true });
  }
  const apply = (format: Format): void => set(toggleFormat(manual, selection, format, t('manual.sample')));
  return (
    <Body footer={<Submit form={form} />}>
      <Row wrap role="toolbar">
        {FORMATS.map((format) => (
          <Button key={format} look="soft" label={t(`manual.${format}`)} onPress={() => apply(format)} />
        ))}
      </Row>
      <TextField
        bare
        multiline
        control={form.control}
        name="text"
        label={t('placeTab.manual')}
        placeholder={t('manual.placeholder')}
        onChangeText={(typed) => set(withText(form.getValues(), typed))}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        style={styles.editor}
      />
      {text.trim() ? (
        <Card title={t('manual.preview')}>
          <ManualView manual={manual} />
        </Card>
      ) : null}
    </Body>
  );
}

export function ManualTab({ place }: { place: Accommodation }): ReactElement {
  return (
    <Loaded live={useLive(manualSource(place.id))}>
      {(stored) => <ManualForm accommodationId={place.id} stored={stored} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({ editor: { minHeight: 200 } });
