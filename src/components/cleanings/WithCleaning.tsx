import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { cleaningSource } from '@/api/cleanings';
import { Blank } from '@/components/ui/Blank';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';

interface Props {
  cleaningId: string;
  /** The screen's title until the cleaning is there. */
  title: string;
  children(cleaning: Cleaning): ReactElement;
}

/** A whole screen about one cleaning's live state. */
export function WithCleaning({ cleaningId, title, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { data, error } = useLive(cleaningSource(cleaningId));
  if (data) return children(data);
  return (
    <Screen title={title}>
      <Body>
        <InterruptedBanners cleaningId={cleaningId} />
        {data === null || error === 'denied' ? (
          <Blank
            icon="swap-horizontal"
            title={t('cleaning.goneTitle')}
            body={t('cleaning.goneBody')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        ) : (
          <Placeholder error={error} />
        )}
      </Body>
    </Screen>
  );
}
