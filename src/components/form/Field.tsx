import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Column } from '@/components/ui/layout';
import { RevealContext } from '@/components/ui/reveal';
import { Text } from '@/components/ui/Text';
import { useStoppedSubmits } from '@/hooks/useSubmitForm';
import { fieldErrorText } from '@/i18n/problems';
import { radius, space, TARGET, themedStyles, type } from '@/theme';

/** What ties an input to its form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** `code` is a schema's error code. */
export function FieldError({ code }: { code: string | undefined }): ReactElement | null {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => useStoppedSubmits.subscribe(() => view.current && reveal(view.current)), [reveal]);
  return code === undefined ? null : (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="small" color="danger">
        {fieldErrorText(code)}
      </Text>
    </View>
  );
}

export function Field({
  label,
  error,
  children,
}: {
  label: string | null;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError code={error} />
    </Column>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: TARGET,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { fontSize: type.body.fontSize, color: colors.text },
  tall: { minHeight: 2 * TARGET, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
