import type { ReactElement } from 'react';
import { NOTICE_SWITCHES } from '@domain/account';
import { sendTestPush } from '@/api/devices';
import { saveNoticeSwitch } from '@/api/users';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { recall } from '@/features/push/deviceMemory';
import { usePush } from '@/features/push/registration';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { toast } from '@/store/prompts';

const ICONS = {
  day_before: 'alarm-outline',
  day_of: 'sunny-outline',
  other: 'sparkles-outline',
  chat: 'chatbubbles-outline',
} as const;

async function testPush(): Promise<void> {
  const { token } = await recall();
  const result = token && !usePush.getState().denied ? await sendTestPush({ token }) : 'dead_token';
  toast(t(`settings.tested.${result}`), result === 'sent' ? 'success' : 'danger');
}

export function NoticeSettings(): ReactElement {
  const { notify } = useMember().user;
  const test = useAction(testPush);
  return (
    <Card title={t('settings.notifications')}>
      {NOTICE_SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          icon={ICONS[name]}
          label={t(`settings.switch.${name}`)}
          detail={t(`settings.switchDetail.${name}`)}
          value={notify[name]}
          save={(on) => saveNoticeSwitch(name, on)}
        />
      ))}
      <Text variant="small" color="muted">
        {t('settings.mutedHelp')}
      </Text>
      <Button look="soft" label={t('settings.test')} busy={test.busy} onPress={test.run} />
    </Card>
  );
}
