import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  Agreement,
  CreateRequestBody,
  PurchaseRequest,
  RequestAction,
} from '../types/api.generated';

export type Answer = Extract<
  RequestAction,
  'approve' | 'decline' | 'approve_with_conditions' | 'propose_compromise'
>;

/** The initial values of New Request. `id` is that of the request they come from, if any. */
export interface RequestPrefill extends Partial<CreateRequestBody> {
  hasPhoto?: boolean;
  photoPath?: string | null;
}

export interface HistoryParams {
  /** Set for a past couple only. */
  coupleId?: string;
  categoryId?: string;
  /** The start of the selected month in the device's time zone, as an ISO 8601 timestamp. */
  monthStart?: string;
}

export type TabParamList = {
  Home: undefined;
  History: HistoryParams | undefined;
  Rules: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };

  Pairing: undefined;
  CreateCouple: { currency: string } | undefined;
  CurrencyPicker: { currency: string };
  JoinCouple: { code?: string } | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewRequest: { prefill?: RequestPrefill } | undefined;
  RequestDetail: { requestId: string };
  Photo: { request: PurchaseRequest };
  Respond: { request: PurchaseRequest; answer?: Answer };
  Pause: { request: PurchaseRequest };
  Question: { request: PurchaseRequest };
  Withdraw: { request: PurchaseRequest };

  PastHistory: HistoryParams;
  CategoryFilter: HistoryParams;
  MonthFilter: HistoryParams;

  RuleChange: { ruleChangeId: string };
  ChangeLimit: undefined;
  AddAgreement: { text: string; sourceRequestId: string } | undefined;
  RemoveAgreement: { agreement: Agreement };
  AddCategory: undefined;
  ArchiveCategory: undefined;

  Settings: undefined;
  EditName: undefined;
  Appearance: undefined;
  LeaveCouple: undefined;
  SignOut: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
