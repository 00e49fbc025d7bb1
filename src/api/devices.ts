import { serverAction } from './call';

export const registerPushToken = serverAction('registerPushToken');
export const releasePushToken = serverAction('releasePushToken');
export const forgetDevice = serverAction('forgetDevice');
export const sendTestPush = serverAction('sendTestPush');
