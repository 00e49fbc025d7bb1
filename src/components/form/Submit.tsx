import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Submission } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';

/** A form's button, under the reason why its last attempt failed. */
export function Submit({
  form,
  label = t('common.save'),
}: {
  form: Submission;
  label?: string;
}): ReactElement {
  return (
    <>
      {form.problem && <Banner text={t(`problem.${form.problem}`)} />}
      <Button
        label={form.problem === 'timed_out' ? t('common.retry') : label}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
