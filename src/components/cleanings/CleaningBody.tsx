import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { cleaningThreadId } from '@domain/chat';
import type { Cleaning } from '@domain/cleaning';
import { ChatButton } from '@/components/chat/ChatButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Body } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { CleaningSummary } from './CleaningCard';
import { DeliveryLog } from './DeliveryLog';
import { Progress } from './Progress';

interface Props {
  cleaning: Cleaning;
  /** The main action of a cleaning that is not done. */
  footer: ReactNode;
  warnings: ReactNode;
  hasChat: boolean;
  /** Stands between the summary and the log. */
  children: ReactNode;
}

/** What the host's and the manager's view of a cleaning share. */
export function CleaningBody({ cleaning, footer, warnings, hasChat, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: cleaningId, status, note, cancelReason } = cleaning;
  const report = (
    <Button
      icon="document-text-outline"
      label={t('report.title')}
      onPress={() => navigation.navigate('Report', { cleaningId })}
    />
  );
  return (
    <Body footer={status === 'done' ? report : footer}>
      {warnings}
      <Card label={t('cleaning.summary')}>
        <CleaningSummary cleaning={cleaning} />
        {note ? <IconLine icon="document-text-outline" color="text" text={note} /> : null}
        {cancelReason && (
          <Banner tone="neutral" icon="close-circle" text={t(`cleaning.cancelledBecause.${cancelReason}`)} />
        )}
        {hasChat && cleaning.hostId ? <ChatButton threadId={cleaningThreadId(cleaning)} /> : null}
      </Card>
      {children}
      <DeliveryLog cleaning={cleaning} />
      {status !== 'cancelled' && !cleaning.closedByHost && <Progress cleaning={cleaning} />}
    </Body>
  );
}
