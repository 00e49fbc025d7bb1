import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Bar } from 'react-native-progress';
import { type Run, unanswered } from '@domain/run';
import { placeListSource } from '@/api/places';
import { PlaceInfo } from '@/components/places/PlaceInfo';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Body, Footer, Inset, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RunInHand } from '@/features/run/useRun';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { placeText } from '@/i18n/format';
import { useColors } from '@/theme';
import { ChecklistStep } from './ChecklistStep';
import { PhotoStep } from './PhotoStep';
import { ReportView } from './ReportView';
import { SuppliesStep } from './SuppliesStep';
import { Unsent } from './Unsent';
import { UploadBadge } from './UploadBadge';

const STEPS = ['start', 'checklist', 'supplies', 'after', 'finish'] as const;
type Step = (typeof STEPS)[number];

/** Where a run that is opened again picks up. */
function resumeAt(run: Run): Step {
  if (run.startedAt === null) return 'start';
  if (unanswered(run).length > 0) return 'checklist';
  return run.photos.some(({ kind }) => kind === 'after') ? 'after' : 'supplies';
}

export function Stepper(inHand: RunInHand): ReactElement {
  const { cleaning, run, queued, take } = inHand;
  const colors = useColors();
  const navigation = useNavigation();
  const [chosen, setStep] = useState(() => resumeAt(run));
  const placeChecklist = useLive(placeListSource(cleaning.accommodationId, 'checklist')).data;

  const [started, finished] = [run.startedAt !== null, run.finishedAt !== null];
  const step = finished ? 'finish' : chosen;
  const index = STEPS.indexOf(step);
  const go = (by: number): void => setStep(STEPS[index + by] ?? step);
  const checklist = started
    ? run.checklist
    : (placeChecklist ?? []).map(({ id, zone, label }) => ({ id, zone, label }));
  const refused = queued.find((item) => item.refusal);

  function finish(): void {
    if (!take({ type: 'finish' })) setStep(unanswered(run).length > 0 ? 'checklist' : 'after');
  }

  function mainButton(): ButtonProps {
    if (finished) return { label: t('common.done'), onPress: navigation.goBack };
    if (step === 'finish') return { label: t('run.finish'), onPress: finish };
    if (started) return { label: t('common.next'), onPress: () => go(1) };
    return {
      label: t('run.start'),
      disabled: !placeChecklist,
      onPress: () => take({ type: 'start', checklist }) && go(1),
    };
  }

  return (
    <Screen
      title={placeText(cleaning)}
      subtitle={t('run.stepCount', { step: index + 1, total: STEPS.length })}
      actions={<PlaceInfo cleaning={cleaning} />}
    >
      <Inset>
        <Bar
          progress={(index + 1) / STEPS.length}
          width={null}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.border}
        />
        <Row>
          <Text role="heading" aria-level={2} variant="title" fill>
            {t(finished ? 'run.finished' : `run.step.${step}`)}
          </Text>
          <UploadBadge cleaningId={cleaning.id} />
        </Row>
        {refused?.refusal && (
          <Column gap="none">
            <Banner
              text={t(`run.refused.${refused.step.action.type}`)}
              detail={t(`problem.${refused.refusal}`)}
            />
            <Unsent item={refused} />
          </Column>
        )}
      </Inset>
      {step === 'start' && <PhotoStep {...inHand} kind="before" checklist={checklist} />}
      {step === 'checklist' && <ChecklistStep {...inHand} />}
      {step === 'supplies' && <SuppliesStep {...inHand} />}
      {step === 'after' && <PhotoStep {...inHand} kind="after" checklist={checklist} />}
      {step === 'finish' && (
        <Body>
          <ReportView run={run} />
        </Body>
      )}
      <Footer>
        <Row>
          {index > 0 && !finished && (
            <Button look="soft" label={t('common.previous')} onPress={() => go(-1)} />
          )}
          <Column fill>
            <Button {...mainButton()} />
          </Column>
        </Row>
      </Footer>
    </Screen>
  );
}
