import { endAuth } from '@/api/auth';
import { requestDeletion } from '@/api/users';
import { photoFiles } from '@/features/photos/files';
import { releasePush } from '@/features/push/leaving';
import { queue, queueKey } from '@/features/queue';
import { countOf } from '@/features/queue/state';
import { t } from '@/i18n';
import { confirm, toast } from '@/store/prompts';
import { currentUser } from '@/store/session';

async function leavePhone(userId: string): Promise<void> {
  await releasePush(userId);
  await endAuth();
  await queue.erase(queueKey(userId));
  photoFiles.clearCache();
}

export async function signOut(): Promise<void> {
  const { items, interrupted } = queue.store.getState();
  const count = countOf(items) + interrupted.length;
  const warning = {
    title: t('settings.unsentTitle'),
    body: t('settings.unsentBody', { count }),
    action: t('settings.signOutAnyway'),
  };
  if (count === 0 || (await confirm({ ...warning, destructive: true }))) await leavePhone(currentUser().id);
}

export async function deleteAccount(): Promise<void> {
  const { id } = currentUser();
  const question = {
    title: t('settings.deleteTitle'),
    body: t('settings.deleteBody'),
    action: t('settings.deleteAction'),
  };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await requestDeletion({ confirmed: true });
  await leavePhone(id);
  toast(t('settings.deleted'));
}
