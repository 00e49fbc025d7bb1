import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Refusal } from '@domain/refusal';
import { relationId } from '@domain/relation';
import type { Handler } from '../callable';
import { read, readVersioned, table } from '../data/collections';

/** Base64 of a 12-byte nonce, the ciphertext and a 16-byte tag. The user's id is authenticated with it. */
function encrypt(key: Buffer, text: string, userId: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(userId));
  return Buffer.concat([nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]).toString(
    'base64',
  );
}

function decrypt(key: Buffer, sealed: string, userId: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12))
    .setAAD(Buffer.from(userId))
    .setAuthTag(bytes.subarray(-16));
  return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
}

export const saveSettlementAccount: Handler<'saveSettlementAccount'> = async (
  { db, encryptionKey },
  { id },
  { bankName, holderName, accountNumber },
) => {
  await db
    .batch()
    .set(
      table(db, 'settlementAccounts').doc(id),
      {
        id,
        bankName,
        holderName,
        lastDigits: accountNumber.slice(-4),
      },
      { merge: true },
    )
    .set(table(db, 'settlementSecrets').doc(id), { accountNumber: encrypt(encryptionKey, accountNumber, id) })
    .commit();
};

export const shareSettlementAccount: Handler<'shareSettlementAccount'> = async (
  { db },
  { id },
  { shared },
) => {
  const account = await readVersioned(db, 'settlementAccounts', id);
  if (!account) throw new Refusal('not_yours');
  await account.ref.update({ shared });
};

/** Null unless the manager shows her account, and has finished a cleaning for this host. */
export const showSettlementAccount: Handler<'showSettlementAccount'> = async (
  { db, encryptionKey },
  caller,
  { managerId },
) => {
  const [relation, manager, account, secret] = await Promise.all([
    read(db, 'relations', relationId(caller.id, managerId)),
    read(db, 'users', managerId),
    read(db, 'settlementAccounts', managerId),
    read(db, 'settlementSecrets', managerId),
  ]);
  if (!relation?.finished || manager?.deletionRequestedAt || !account?.shared || !secret) return null;
  return {
    bankName: account.bankName,
    holderName: account.holderName,
    accountNumber: decrypt(encryptionKey, secret.accountNumber, managerId),
  };
};
