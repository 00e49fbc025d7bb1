import { serverAction } from './call';

export const syncNow = serverAction('syncNow');
export const unlinkFeed = serverAction('unlinkFeed');
