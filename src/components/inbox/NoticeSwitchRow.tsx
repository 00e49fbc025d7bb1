import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import type { NoticeSwitch } from '@domain/account';
import { saveNoticeSwitch } from '@/api/users';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { space, useColors } from '@/theme';

const ICONS = {
  day_before: 'alarm-outline',
  day_of: 'sunny-outline',
  other: 'notifications-outline',
} as const;

export function NoticeSwitchRow({ name }: { name: NoticeSwitch }): ReactElement {
  const colors = useColors();
  const save = useAction((on: boolean) => saveNoticeSwitch(name, on));
  const label = t(`settings.switch.${name}`);
  return (
    <MenuRow icon={ICONS[name]} label={label} detail={t(`settings.switchDetail.${name}`)}>
      <Switch
        aria-label={label}
        value={useMember().user.notify[name]}
        onValueChange={save.run}
        hitSlop={space.md}
        trackColor={{ true: colors.primary, false: colors.outline }}
        thumbColor={colors.onHero}
        {...Platform.select({ web: { activeThumbColor: colors.onHero } })}
      />
    </MenuRow>
  );
}
