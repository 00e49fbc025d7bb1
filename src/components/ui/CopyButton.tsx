import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { toast } from '@/store/prompts';
import { Button } from './Button';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const copy = useAction(async () => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
    toast(t('copy.copied'));
  });
  return <Button look="soft" icon="copy-outline" label={label} onPress={copy.run} />;
}
