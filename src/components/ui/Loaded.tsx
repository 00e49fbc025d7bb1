import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { useOnline } from '@/store/connection';
import type { Live } from '@/store/live';
import { radius, themedStyles } from '@/theme';
import { Card } from './Card';
import { Blank } from './Blank';
import { Column } from './layout';
import { Inset } from './Screen';

/** Stands where data has not arrived: it is loading, out of reach, or not the user's to see. */
export function Placeholder({ error }: Pick<Live<unknown>, 'error'>): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  if (error === 'denied')
    return <Blank icon="lock-closed-outline" title={t('common.goneTitle')} body={t('common.goneBody')} />;
  if (error || !online)
    return (
      <Blank icon="cloud-offline-outline" title={t('offline.emptyTitle')} body={t('offline.emptyBody')} />
    );
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {[0, 1].map((card) => (
        <Card key={card}>
          {(['55%', '85%', '35%'] as const).map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

interface Props<T> {
  live: Live<T | null>;
  /** Shown when the data does not exist or may not be read. */
  gone?: ReactElement;
  children(data: T): ReactNode;
}

export function Loaded<T>({ live: { data, error }, gone, children }: Props<T>): ReactNode {
  if (data === null || error === 'denied') return <Inset>{gone ?? <Placeholder error="denied" />}</Inset>;
  return data === undefined ? (
    <Inset>
      <Placeholder error={error} />
    </Inset>
  ) : (
    children(data)
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 14, borderRadius: radius.sm, backgroundColor: colors.neutralTint },
}));
