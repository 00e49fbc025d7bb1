import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Application, Posting } from '@domain/postings';
import { applicationsSource, postingSource } from '@/api/postings';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';
import { PostingPill, PostingSummary, useStanding } from './PostingSummary';

/** An open posting as a manager sees it. */
export function BoardCard({ posting }: { posting: Posting }): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const mine = useLive(applicationsSource(posting.id, 'managerId', user.id)).data;
  const isOwn = posting.hostId === user.id;
  return (
    <Card label={regionText(posting.region)}>
      <PostingSummary posting={posting} />
      {mine?.[0] ? (
        <PostingPill status={mine[0].status} />
      ) : (
        <Button
          label={t(isOwn ? 'postings.ownPosting' : 'postings.apply')}
          disabled={isOwn || !mine}
          onPress={() => navigation.navigate('Apply', { postingId: posting.id })}
        />
      )}
    </Card>
  );
}

export function ApplicationCard({ application }: { application: Application }): ReactElement {
  const posting = useLive(postingSource(application.postingId)).data;
  const standing = useStanding(posting);
  return (
    <Card>
      {posting ? <PostingSummary posting={posting} /> : <Text color="muted">{t('common.loading')}</Text>}
      <PostingPill status={standing === 'closed' || standing === 'ended' ? standing : application.status} />
    </Card>
  );
}
