import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type Accommodation, type Manual, manualForm } from '@domain/place';
import { manualSource, saveManual } from '@/api/places';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Body } from '@/components/ui/Screen';
import { applyFormat, type Format, type TextRange } from '@/features/manual/formatting';
import { useEditor } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { ManualView } from './ManualView';

const FORMATS: Format[] = ['heading', 'bold', 'italic', 'list'];

function ManualForm({ accommodationId, stored }: { accommodationId: string; stored: Manual }): ReactElement {
  const form = useEditor(manualForm, stored, (manual) => saveManual(accommodationId, manual), 'stay');
  const text = useWatch({ control: form.control, name: 'text' });
  const [selection, setSelection] = useState<TextRange>({ start: text.length, end: text.length });
  const apply = (format: Format): void =>
    form.setValue('text', applyFormat(text, selection, format, t('manual.sample')), { shouldDirty: true });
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
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        style={styles.editor}
      />
      {text.trim() ? (
        <Card title={t('manual.preview')}>
          <ManualView text={text} />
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

const styles = StyleSheet.create({ editor: { height: 200 } });
