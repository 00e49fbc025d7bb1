import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { isParting } from '@domain/notices/kinds';
import { cleaningIn } from '@domain/notices/subject';
import { wordNotice } from '@domain/notices/wording';
import { cleaningSource } from '@/api/cleanings';
import { inboxRowSource } from '@/api/notices';
import { InterruptedBanners } from '@/components/run/InterruptedBanners';
import { Blank } from '@/components/ui/Blank';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useSeen } from '@/features/push/seen';
import { queue } from '@/features/queue';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { language, t } from '@/i18n';

interface Props {
  cleaningId: string;
  /** The notice that led here. */
  inboxId?: string;
  /** The screen's title until the cleaning is there. */
  title: string;
  children(cleaning: Cleaning): ReactElement;
}

function Seen({ cleaning, children }: { cleaning: Cleaning; children: ReactElement }): ReactElement {
  useSeen(cleaning);
  return children;
}

/** The notice is all that is left to say why the cleaning went. */
function Gone({ inboxId }: Pick<Props, 'inboxId'>): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const row = useLive(inboxId ? inboxRowSource(inboxId) : null).data;
  const told = row && cleaningIn(row.subject);
  useEffect(() => {
    if (told) queue.noteSeen(told);
  }, [told]);

  const wording =
    row && (isParting(row.kind) || row.kind === 'cancelled')
      ? wordNotice(row, row.subject, language(), now)
      : { title: t('cleaning.goneTitle'), body: t('cleaning.goneBody') };
  return (
    <Blank
      icon="swap-horizontal"
      {...wording}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}

/** A whole screen about one cleaning's live state. */
export function WithCleaning({ cleaningId, inboxId, title, children }: Props): ReactElement {
  const { data, error } = useLive(cleaningSource(cleaningId));
  if (data) return <Seen cleaning={data}>{children(data)}</Seen>;
  return (
    <Screen title={title}>
      <Body>
        <InterruptedBanners cleaningId={cleaningId} />
        {data === null || error === 'denied' ? <Gone inboxId={inboxId} /> : <Placeholder error={error} />}
      </Body>
    </Screen>
  );
}
