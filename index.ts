import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { connectFirebase } from '@/api/firebase';
import { provideServices } from '@/config/services';
import { appSettings, readSettings, readSocialSettings } from '@/config/settings';
import { createDevicePush } from '@/features/push/device';
import { createOpenIdSignIn } from '@/features/session/openId';
import { App } from './App';

// Expo puts a variable's value into the bundle only where its whole name is written out.
const values = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_SOCIAL_NAME: process.env.EXPO_PUBLIC_SOCIAL_NAME,
  EXPO_PUBLIC_SOCIAL_PROVIDER_ID: process.env.EXPO_PUBLIC_SOCIAL_PROVIDER_ID,
  EXPO_PUBLIC_SOCIAL_ISSUER: process.env.EXPO_PUBLIC_SOCIAL_ISSUER,
  EXPO_PUBLIC_SOCIAL_CLIENT_ID: process.env.EXPO_PUBLIC_SOCIAL_CLIENT_ID,
  EXPO_PUBLIC_SOCIAL_REDIRECT_URI: process.env.EXPO_PUBLIC_SOCIAL_REDIRECT_URI,
  EXPO_PUBLIC_SOCIAL_SCOPES: process.env.EXPO_PUBLIC_SOCIAL_SCOPES,
  EXPO_PUBLIC_SOCIAL_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_SOCIAL_ANDROID_CLIENT_ID,
  EXPO_PUBLIC_SOCIAL_ANDROID_REDIRECT_URI: process.env.EXPO_PUBLIC_SOCIAL_ANDROID_REDIRECT_URI,
};
const [settings, social] = [readSettings(appSettings, values), readSocialSettings(values)];

provideServices({
  firebase: connectFirebase({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  }),
  clock: Date,
  push: createDevicePush(),
  social: social && createOpenIdSignIn(social, Platform.OS === 'ios' ? 'ios' : 'android'),
});

registerRootComponent(App);
