import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { Clock, PushSender, PushToken } from '@domain/ports';

export type Stop = () => void;

export interface Firebase {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface DevicePush extends Pick<PushSender, 'register'> {
  /** Whether notifications are allowed, after asking the user if the system still lets the app ask. */
  ensurePermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Whether any of the app's Android channels is switched off. */
  hasChannelOff(): Promise<boolean>;
  onTokenChange(listener: (token: PushToken) => void): Stop;
  /** Reports each tap once, the one that launched the app included. */
  onTap(listener: (data: unknown) => void): Stop;
  /** Empties the tray and stops pushes from reaching this device. */
  unregister(): Promise<void>;
}

export interface SocialSignIn {
  /** As shown on the button. */
  name: string;
  /** As Firebase Auth knows it, such as `google.com`. */
  providerId: string;
  /** Null when the user backs out. */
  requestIdToken(): Promise<{ idToken: string; rawNonce?: string } | null>;
}

/** What an entry point hands to the app. */
export interface Services {
  firebase: Firebase;
  clock: Clock;
  push: DevicePush;
  social: SocialSignIn | null;
}

let provided: Services | undefined;

export function provideServices(given: Services): void {
  provided = given;
}

export function services(): Services {
  if (!provided) throw new Error('The entry point has not provided its services');
  return provided;
}
