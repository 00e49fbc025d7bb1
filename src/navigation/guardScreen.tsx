import type { ReactElement, ReactNode } from 'react';
import { CrashGuard } from '@/components/ui/CrashGuard';

interface Props {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactNode;
}

/** Keeps a crash to its own screen, with a way back to the one before. */
export function guardScreen({ navigation, children }: Props): ReactElement {
  return <CrashGuard onBack={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashGuard>;
}
