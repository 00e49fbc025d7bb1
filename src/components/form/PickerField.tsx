import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { Field, useInputStyles } from './Field';

interface Props {
  label: string;
  /** The chosen value in words. */
  shown: string | null | undefined;
  error?: string;
  icon?: IconName;
  /** The picker, rendered while it is open. */
  children(close: () => void): ReactNode;
}

export function PickerField({ label, shown, error, icon = 'chevron-down', children }: Props): ReactElement {
  const styles = useInputStyles();
  const [open, setOpen] = useState(false);
  const text = shown || t('common.choose');
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <Field label={label} error={error}>
      <Tap
        aria-label={`${label}: ${text}`}
        onPress={show}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <Row gap="xs">
          <Text color={shown ? 'text' : 'muted'} fill>
            {text}
          </Text>
          <Icon name={icon} size={16} />
        </Row>
      </Tap>
      {open && children(() => setOpen(false))}
    </Field>
  );
}
