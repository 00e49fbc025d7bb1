import type { ReactElement } from 'react';
import { addMonths, formatMonth, type Month } from '@domain/time';
import { language, t } from '@/i18n';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

export function MonthPicker({
  month,
  onChange,
}: {
  month: Month;
  onChange(month: Month): void;
}): ReactElement {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="heading" center fill>
        {formatMonth(month, language())}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
