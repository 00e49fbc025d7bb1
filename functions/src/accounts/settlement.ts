import { createCipheriv, randomBytes } from 'node:crypto';
import type { Handler } from '../callable';
import { table } from '../data/collections';

/** Base64 of a 12-byte nonce, the ciphertext and a 16-byte tag. The user's id is authenticated with it. */
function encrypt(key: Buffer, text: string, userId: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(userId));
  return Buffer.concat([nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]).toString(
    'base64',
  );
}

export const saveSettlementAccount: Handler<'saveSettlementAccount'> = async (
  { db, encryptionKey },
  { id },
  { bankName, holderName, accountNumber },
) => {
  await db
    .batch()
    .set(table(db, 'settlementAccounts').doc(id), {
      id,
      bankName,
      holderName,
      lastDigits: accountNumber.slice(-4),
    })
    .set(table(db, 'settlementSecrets').doc(id), { accountNumber: encrypt(encryptionKey, accountNumber, id) })
    .commit();
};
