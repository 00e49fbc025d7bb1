import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '@domain/time';
import type { Concern } from '@/api/cleanings';

export type TabRoutes = Record<'Home' | 'Places' | 'Earnings' | 'Chats' | 'Postings' | 'Settings', undefined>;

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  ChooseRole: undefined;
  Update: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;
  Concern: { concern: Concern };
  Day: { date: Day };
  EditCleaning: { cleaningId: string };
  /** `questionId` names the question that the new cleaning answers. */
  AddCleaning: { accommodationId: string; date: Day; questionId?: string } | undefined;
  /** `inboxId` names the notice that led here. */
  Cleaning: { cleaningId: string; inboxId?: string };
  Run: { cleaningId: string };
  InterruptedRun: { runId: string };
  OfferedRun: { offerId: string };
  Report: { cleaningId: string };
  /** `edit` is a place's id or `all`. Without it the editor starts with one blank row. */
  PlaceEditor: { edit: string } | undefined;
  Place: { accommodationId: string; tab?: 'access' };
  CopySetup: { accommodationId: string };
  ChatRoom: { threadId: string };
  /** It corrects the cleaning stored under `id`. If there is none, the other fields fill in a new one. */
  OutsideCleaning: { cleaningId?: string; id?: string; date: Day; placeText?: string; fee?: string };
  Settlement: undefined;
  Payments: undefined;
  NewPosting: undefined;
  Posting: { postingId: string };
  Apply: { postingId: string };
  Profile: undefined;
  AddRole: undefined;
  Hosts: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
