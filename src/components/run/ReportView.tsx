import type { ReactElement } from 'react';
import { groupBy } from '@domain/lists';
import { RUN_PHOTO_KINDS } from '@domain/photo';
import type { Run, RunPhoto } from '@domain/run';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { AnswerLine } from './AnswerLine';

function ZonePhotos({ zone, photos }: { zone: string; photos: RunPhoto[] }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong">{zone}</Text>
      <Row top>
        {RUN_PHOTO_KINDS.map((kind) => {
          const taken = photos.filter((photo) => photo.kind === kind);
          return (
            <Column key={kind} gap="xs" fill>
              <Text variant="label" color="muted">
                {t(`report.${kind}`)}
              </Text>
              {taken.map(({ id }) => (
                <Thumbnail key={id} photoId={id} label={t(`photos.${kind}`)} size={120} />
              ))}
              {taken.length === 0 && (
                <Text variant="small" color="muted">
                  {t('report.noPhoto')}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

/** A run as its report: finished, or as it would read if it were finished now. */
export function ReportView({ run }: { run: Run }): ReactElement {
  const shortages = Object.entries(run.shortages);
  const done = Object.values(run.answers).filter((answer) => answer.done).length;
  return (
    <>
      <Card>
        {run.startedAt !== null && (
          <IconLine
            color="text"
            icon="play-outline"
            text={t('report.started', { when: momentText(run.startedAt) })}
          />
        )}
        {run.finishedAt !== null && (
          <IconLine
            color="text"
            icon="flag-outline"
            text={t('report.finished', { when: momentText(run.finishedAt) })}
          />
        )}
        <IconLine
          color="text"
          icon="checkbox-outline"
          text={t('report.tally', { done, total: run.checklist.length })}
        />
      </Card>
      <Card title={t('report.shortages')}>
        {shortages.length === 0 && <Text color="muted">{t('report.noShortages')}</Text>}
        {shortages.map(([id, { name, missingQty }]) => (
          <Row key={id}>
            <Text fill>{name}</Text>
            <Pill tone="danger" label={t('run.missing', { quantity: missingQty })} />
          </Row>
        ))}
      </Card>
      {run.photos.length > 0 && (
        <Card title={t('report.photos')}>
          {[...groupBy(run.photos, (photo) => photo.zone ?? t('run.wholePlace'))].map(([zone, photos]) => (
            <ZonePhotos key={zone} zone={zone} photos={photos} />
          ))}
        </Card>
      )}
      {run.checklist.length > 0 && (
        <Card title={t('placeTab.checklist')}>
          {[...groupBy(run.checklist, (line) => line.zone)].map(([zone, lines]) => (
            <Column key={zone} gap="sm">
              <Text variant="strong">{zone}</Text>
              {lines.map(({ id, label }) => (
                <AnswerLine key={id} label={label} answer={run.answers[id]} />
              ))}
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}
