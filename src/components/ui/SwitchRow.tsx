import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { space, useColors } from '@/theme';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';

interface Props {
  icon: IconName;
  label: string;
  detail: string;
  /** As the server has it. */
  value: boolean;
  save(value: boolean): Promise<unknown>;
}

export function SwitchRow({ value, save, ...row }: Props): ReactElement {
  const colors = useColors();
  const saving = useAction(save);
  return (
    <MenuRow {...row}>
      <Switch
        aria-label={row.label}
        value={value}
        onValueChange={saving.run}
        hitSlop={space.md}
        trackColor={{ true: colors.primary, false: colors.outline }}
        thumbColor={colors.onHero}
        {...Platform.select({ web: { activeThumbColor: colors.onHero } })}
      />
    </MenuRow>
  );
}
