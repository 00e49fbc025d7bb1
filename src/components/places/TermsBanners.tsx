import type { ReactElement } from 'react';
import type { CallableInput } from '@domain/callables';
import { addDays } from '@domain/time';
import { endTerm, termsSource } from '@/api/places';
import { useManagerName } from '@/components/people/ManagerField';
import { Banner } from '@/components/ui/Banner';
import { Inset } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { dayText, won } from '@/i18n/format';
import { confirm } from '@/store/prompts';

function Term({
  accommodationId,
  managerId,
  term,
  value,
}: CallableInput<'endTerm'> & { value: string }): ReactElement {
  const name = useManagerName(managerId) ?? t('common.deletedUser');
  const text = t(`terms.${term}.text`, { name, value });
  const end = useAction(async () => {
    if (
      await confirm({
        title: text,
        body: t(`terms.${term}.body`),
        action: t(`terms.${term}.end`),
        destructive: true,
      })
    )
      await endTerm({ accommodationId, managerId, term });
  });
  return <Banner tone="neutral" icon="briefcase" text={text} onPress={() => end.run()} />;
}

/** What was settled in choosing applicants for a place, each with a way to end it. */
export function TermsBanners({ accommodationId }: { accommodationId: string }): ReactElement | null {
  const terms = useLive(termsSource(accommodationId)).data?.terms;
  const all = [
    ...Object.entries(terms?.fees ?? {}).map(([managerId, fee]) => ({
      managerId,
      term: 'fee' as const,
      value: won(fee),
    })),
    ...(terms?.handovers ?? []).map(({ previousId, from }) => ({
      managerId: previousId,
      term: 'handover' as const,
      value: dayText(addDays(from, -1)),
    })),
  ];
  return all.length > 0 ? (
    <Inset>
      {all.map((each) => (
        <Term key={each.term + each.managerId} accommodationId={accommodationId} {...each} />
      ))}
    </Inset>
  ) : null;
}
