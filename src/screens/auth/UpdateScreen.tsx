import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { Welcome } from '@/components/home/Welcome';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { queue } from '@/features/queue';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

export function UpdateScreen(): ReactElement {
  const { ios, android } = Constants.expoConfig ?? {};
  const storeUrl = Platform.select({ ios: ios?.appStoreUrl, android: android?.playStoreUrl });
  const open = useAction((url: string) => openURL(url));
  // A server that no longer serves this app might refuse what the next one can send.
  useEffect(() => queue.hold(), []);
  return (
    <Welcome title={t('update.title')}>
      <Text>{t('update.body')}</Text>
      {storeUrl ? <Button label={t('update.action')} onPress={() => open.run(storeUrl)} /> : null}
    </Welcome>
  );
}
