import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Pin } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import type { DoorKey } from "@/schemas/territory";

import type { ReportPeriod } from "./report-period";

/** The door at which a new call is made. */
export interface CallDoor {
  key: DoorKey;
  address: string;
  pin: Pin | null;
}

export type TabParamList = {
  /** `date` selects that day, and scrolls to it unless `shouldShowPrompt` scrolls to the top. */
  Calendar: { date: LocalDate; shouldShowPrompt?: boolean } | undefined;
  /** `query` replaces the text in the search field. */
  Calls: { query: string } | undefined;
  /** `callId` selects that call's pin. */
  Map: { callId: string } | undefined;
  /** `unit` defaults to the month and `date` to today. */
  Reports: Partial<ReportPeriod> | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DayEditor: { date: LocalDate };
  CallDetail: { callId: string };
  /** Previews the call file at `uri`. */
  ReceiveCall: { uri: string };
  /** Without `callId`, creates a call, which starts from `door` if that is given. */
  CallEditor: { callId?: string; door?: CallDoor } | undefined;
  /** Without `visitId`, adds a visit dated today. */
  VisitEditor: { callId: string; visitId?: string };
  Territory: { territoryId: string };
  Street: { territoryId: string; streetId: string };
  /** Without `streetId`, adds a street. */
  StreetEditor: { territoryId: string; streetId?: string };
  Backup: undefined;
  Import: undefined;
  /** Previews the spreadsheet or the other app's backup at `uri`. */
  ImportFile: { uri: string };
  Export: undefined;
  NameAndGoal: undefined;
  MyWeek: undefined;
  /** Without `callId`, routes the calls of the map's display mode. */
  Route: { callId: string } | undefined;
  MapRegions: undefined;
  PublicationLibrary: undefined;
  Reminders: undefined;
  Privacy: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<"Tabs">
>;

declare global {
  // React Navigation reads the parameter list of `useNavigation` from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
