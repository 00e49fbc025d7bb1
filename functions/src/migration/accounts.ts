import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { PUSH_PLATFORMS } from '@domain/account';
import { searchKeysOf } from '@domain/managerSearch';
import { deviceFields } from '../notices/devices';
import { applicationsTo } from '../postings/applications';
import { completed, type Upgrade } from './step';

export const upgradeUser: Upgrade = (old) => {
  const user = completed('users', old);
  const { pushToken: token, language, createdAt: registeredAt } = user;
  const platform = z.enum(PUSH_PLATFORMS).safeParse(old.get('pushPlatform')).data;
  return {
    ...user,
    ...deviceFields(token && platform ? [{ token, platform, language, registeredAt }] : []),
    pushPlatform: FieldValue.delete(),
  };
};

export const upgradeProfile: Upgrade = (old) => ({
  searchKeys: searchKeysOf(completed('managerProfiles', old)),
});

/** Applications to a posting that was closed long ago are settled without a push. */
export const upgradePosting: Upgrade = async (old, { db, batch }) => {
  const applications = await applicationsTo(db, old.id);
  if (old.get('status') !== 'open') {
    for (const { ref } of applications.filter(({ value }) => value.status === 'pending'))
      batch.update(ref, { status: 'rejected' });
  }
  return { applicantCount: applications.length };
};
