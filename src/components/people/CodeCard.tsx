import type { ReactElement } from 'react';
import { Share } from 'react-native';
import type { ManagerProfile } from '@domain/account';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/CopyButton';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { nameWithCode } from './ProfileSummary';

/** The code by which hosts find a manager. */
export function CodeCard({ profile }: { profile: ManagerProfile }): ReactElement {
  const share = useAction(() =>
    Share.share({ message: t('profile.shareText', { name: nameWithCode(profile) }) }),
  );
  return (
    <Card>
      <Text variant="small" color="muted">
        {t('profile.codeHelp', { code: profile.code })}
      </Text>
      <ButtonRow>
        <CopyButton label={t('profile.copyCode')} text={`#${profile.code}`} />
        <Button look="soft" icon="share-outline" label={t('profile.share')} onPress={share.run} />
      </ButtonRow>
    </Card>
  );
}
