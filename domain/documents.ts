import type { ManagerProfile, SettlementAccount, User } from './account';
import type { Thread } from './chat';
import type { Cleaning } from './cleaning';
import type { OutsideCleaning } from './earnings';
import type { Booking } from './feeds/stays';
import type { Application, Posting } from './postings';
import type { InboxRow, OutboxEntry } from './notices/outbox';
import type { AccessInfo, Accommodation, Feed, Manual } from './place';
import type { Run } from './run';

/** The top-level collections that app and server share. Each document also holds its own id, as `id`. */
export interface Documents {
  users: User;
  managerProfiles: ManagerProfile;
  settlementAccounts: SettlementAccount;
  accommodations: Accommodation;
  feeds: Feed;
  accessInfo: AccessInfo & { id: string };
  manuals: Manual & { id: string };
  bookings: Booking;
  cleanings: Cleaning;
  runs: Run;
  outbox: OutboxEntry;
  inbox: InboxRow;
  threads: Thread;
  outsideCleanings: OutsideCleaning;
  jobPostings: Posting;
  applications: Application;
}
