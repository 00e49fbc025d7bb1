import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { t } from '@/i18n';
import { space, themedStyles } from '@/theme';
import { Blank } from './Blank';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View style={useStyles().page}>
      <Blank
        icon="bandage-outline"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
        action={{ label: t('common.goBack'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export function CrashGuard({ onBack, children }: { onBack?(): void; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onBack}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.background },
}));
