import type { ReactElement } from 'react';
import { applicationForm, isOpenPosting, type Posting } from '@domain/postings';
import { applyTo, postingSource } from '@/api/postings';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { PostingSummary } from '@/components/postings/PostingSummary';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useEditor } from '@/hooks/useEditor';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

function ApplyForm({ posting }: { posting: Posting }): ReactElement {
  const today = useToday();
  const form = useEditor(
    applicationForm,
    { message: '' },
    ({ message }) => applyTo(posting, message),
    'close',
  );
  return (
    <Body
      footer={
        isOpenPosting(posting, today) ? (
          <Submit form={form} label={t('postings.sendApplication')} />
        ) : (
          <Banner text={t('problem.posting_closed')} />
        )
      }
    >
      <Card>
        <PostingSummary posting={posting} />
      </Card>
      <TextField control={form.control} name="message" label={t('postings.message')} multiline />
      <IconLine icon="person-outline" text={t('postings.profileIsSent')} />
    </Body>
  );
}

export function ApplyScreen({ route }: ScreenProps<'Apply'>): ReactElement {
  return (
    <Screen title={t('postings.apply')}>
      <Loaded live={useLive(postingSource(route.params.postingId))}>
        {(posting) => <ApplyForm posting={posting} />}
      </Loaded>
    </Screen>
  );
}
