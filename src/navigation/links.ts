import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

export const links: LinkingOptions<Routes> = {
  prefixes: ['danjang://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Places: 'places',
          Earnings: 'earnings',
          Chats: 'chats',
          Postings: 'jobs',
          Settings: 'settings',
        },
      },
      Inbox: 'inbox',
      Concern: 'attention/:concern(urgent|unassigned|overdue)',
      Day: 'days/:date',
      AddCleaning: 'cleanings/new',
      Cleaning: 'cleanings/:cleaningId',
      Run: 'cleanings/:cleaningId/run',
      EditCleaning: 'cleanings/:cleaningId/edit',
      Report: 'cleanings/:cleaningId/report',
      InterruptedRun: 'interrupted/:runId',
      OfferedRun: 'offered/:offerId',
      PlaceEditor: 'places/edit',
      Place: 'places/:accommodationId',
      CopySetup: 'places/:accommodationId/copy',
      ChatRoom: 'chats/:threadId',
      OutsideCleaning: 'earnings/outside/:date',
      Settlement: 'earnings/account',
      Payments: 'payments',
      NewPosting: 'jobs/new',
      Posting: 'jobs/:postingId',
      Apply: 'jobs/:postingId/apply',
      Profile: 'settings/profile',
      AddRole: 'settings/role',
      Hosts: 'settings/hosts',
    },
  },
};
