import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Column, Row } from '@/components/ui/layout';
import { t } from '@/i18n';
import type { Bound } from './Field';
import { MomentField } from './MomentField';

interface Props<Values extends FieldValues, Output> extends Pick<Bound<Values, Output>, 'control'> {
  mode: 'date' | 'time';
  names: [FieldPath<Values>, FieldPath<Values>];
  labels?: [string, string];
}

/** A start and an end, side by side. */
export function SpanFields<Values extends FieldValues, Output>({
  names,
  labels = [t('common.from'), t('common.until')],
  ...shared
}: Props<Values, Output>): ReactElement {
  return (
    <Row top>
      {([0, 1] as const).map((end) => (
        <Column key={end} fill>
          <MomentField {...shared} name={names[end]} label={labels[end]} />
        </Column>
      ))}
    </Row>
  );
}
