import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Bar } from 'react-native-progress';
import { type Run, unanswered } from '@domain/run';
import { placeListSource } from '@/api/places';
import { PlaceInfo } from '@/components/places/PlaceInfo';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Body, Footer, Inset, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RunInHand } from '@/features/run/useRun';
import { useLive } from '@/hooks/useLive';
import { useSettled } from '@/hooks/useSettled';
import { t } from '@/i18n';
import { placeText } from '@/i18n/format';
import { useColors } from '@/theme';
import { ChecklistStep } from './ChecklistStep';
import { PhotoStep } from './PhotoStep';
import { RefusedWork } from './RefusedWork';
import { ReportView } from './ReportView';
import { SuppliesStep } from './SuppliesStep';
import { UploadBadge } from './UploadBadge';

const STEPS = ['start', 'checklist', 'supplies', 'after', 'finish'] as const;
type Step = (typeof STEPS)[number];

const DOUBLE_TAP = 700;

/** Where a run that is opened again picks up. */
function resumeAt(run: Run): Step {
  if (run.startedAt === null) return 'start';
  if (unanswered(run).length > 0) return 'checklist';
  return run.photos.some(({ kind }) => kind === 'after') ? 'after' : 'supplies';
}

export function Stepper(inHand: RunInHand): ReactElement {
  const { cleaning, run, take } = inHand;
  const colors = useColors();
  const navigation = useNavigation();
  const [chosen, setStep] = useState(() => resumeAt(run));
  const placeChecklist = useLive(placeListSource(cleaning.accommodationId, 'checklist')).data;

  const [started, finished] = [run.startedAt !== null, run.finishedAt !== null];
  const step = finished ? 'finish' : started ? chosen : 'start';
  const index = STEPS.indexOf(step);
  const go = (by: number): void => setStep(STEPS[index + by] ?? step);
  const checklist = started
    ? run.checklist
    : (placeChecklist ?? []).map(({ id, zone, label }) => ({ id, zone, label }));
  // Finish takes the place of Next, and must not take the second half of a double tap.
  const isSettled = useSettled(step, DOUBLE_TAP) === step;

  function finish(): void {
    if (!take({ type: 'finish' })) setStep(unanswered(run).length > 0 ? 'checklist' : 'after');
  }

  function mainButton(): ButtonProps {
    if (finished) return { label: t('common.done'), onPress: navigation.goBack };
    if (step === 'finish') return { label: t('run.finish'), disabled: !isSettled, onPress: finish };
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
        <RefusedWork cleaningId={cleaning.id} />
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
