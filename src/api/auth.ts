import {
  type Auth,
  createUserWithEmailAndPassword,
  OAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { services, type SocialSignIn, type Stop } from '@/config/services';
import { language } from '@/i18n';
import { withinPatience } from './firestore';
import { problemOf } from './problems';

const auth = (): Auth => services().firebase.auth;

interface Login {
  email: string;
  password: string;
}

export const signIn = ({ email, password }: Login): Promise<unknown> =>
  withinPatience(signInWithEmailAndPassword(auth(), email, password));

export const signUp = ({ email, password }: Login): Promise<unknown> =>
  withinPatience(createUserWithEmailAndPassword(auth(), email, password));

export async function signInSocially(social: SocialSignIn): Promise<void> {
  const token = await social.requestIdToken();
  if (token)
    await withinPatience(
      signInWithCredential(auth(), new OAuthProvider(social.providerId).credential(token)),
    );
}

/** Succeeds for an unknown address too, so that the form does not tell who has an account. */
export async function sendPasswordReset(email: string): Promise<void> {
  auth().languageCode = language();
  try {
    await withinPatience(sendPasswordResetEmail(auth(), email));
  } catch (error) {
    if (problemOf(error) !== 'wrong_login') throw error;
  }
}

export const endAuth = (): Promise<void> => signOut(auth());

export const watchAuth = (listener: (authId: string | null) => void): Stop =>
  onAuthStateChanged(auth(), (account) => listener(account?.uid ?? null));

export function accountDetails(): { email: string; name: string } {
  const account = auth().currentUser;
  return { email: account?.email ?? '', name: account?.displayName ?? '' };
}
