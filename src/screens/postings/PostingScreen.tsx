import type { ReactElement } from 'react';
import { isOpenPosting } from '@domain/postings';
import { applicationsSource, closePosting, postingSource } from '@/api/postings';
import { ApplicantCard } from '@/components/postings/ApplicantCard';
import { PostingState, PostingSummary } from '@/components/postings/PostingSummary';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Inset, Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

export function PostingScreen({ route }: ScreenProps<'Posting'>): ReactElement {
  const { postingId } = route.params;
  const applications = useLive(applicationsSource(postingId, 'hostId', useMember().user.id));
  const today = useToday();
  const close = useAction(async () => {
    const question = {
      title: t('postings.closeTitle'),
      body: t('postings.closeBody'),
      action: t('postings.close'),
    };
    if (await confirm({ ...question, destructive: true })) await closePosting(postingId);
  });
  return (
    <Screen title={t('postings.posting')}>
      <Loaded live={useLive(postingSource(postingId))}>
        {(posting) => {
          const open = isOpenPosting(posting, today);
          const header = (
            <Inset>
              <Card>
                <PostingSummary posting={posting} />
                <PostingState posting={posting} />
                {open && (
                  <Button look="danger" label={t('postings.close')} busy={close.busy} onPress={close.run} />
                )}
              </Card>
              <Heading text={t('postings.applicants')} />
            </Inset>
          );
          return (
            <List
              live={applications}
              header={header}
              empty={
                <Blank
                  icon="people-outline"
                  title={t('postings.noApplicants')}
                  body={open ? t('postings.noApplicantsBody') : undefined}
                />
              }
            >
              {(application) => <ApplicantCard application={application} posting={posting} />}
            </List>
          );
        }}
      </Loaded>
    </Screen>
  );
}
