import type { ReactElement } from 'react';
import type { ManagerProfile } from '@domain/account';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';
import { Avatar } from './Avatar';

export const nameWithCode = ({ name, code }: ManagerProfile): string => `${name} #${code}`;

export function Portfolio({
  photoIds,
  onRemove,
}: {
  photoIds: string[];
  onRemove?(photoId: string): void;
}): ReactElement | null {
  if (photoIds.length === 0) return null;
  return (
    <Row wrap>
      {photoIds.map((photoId) => (
        <Thumbnail
          key={photoId}
          photoId={photoId}
          label={t('profile.portfolioPhoto')}
          size={64}
          onRemove={onRemove && (() => onRemove(photoId))}
        />
      ))}
    </Row>
  );
}

/** A manager as hosts see them. */
export function ProfileSummary({ profile }: { profile: ManagerProfile }): ReactElement {
  return (
    <>
      <Row gap="md">
        <Avatar name={profile.name} photoId={profile.photoId} />
        <Column gap="none" fill>
          <Text variant="strong">
            {profile.name}{' '}
            <Text variant="small" color="muted">
              #{profile.code}
            </Text>
          </Text>
          <Text variant="small" color="muted">
            {profile.areas.map(regionText).join(' · ')}
          </Text>
        </Column>
      </Row>
      {profile.bio ? <Text variant="small">{profile.bio}</Text> : null}
      <Portfolio photoIds={profile.portfolioIds} />
    </>
  );
}
