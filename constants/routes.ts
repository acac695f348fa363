import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Clock: undefined;
  Photos: undefined;
  Reports: { section?: "nailReports" | "tickets"; projectId?: string } | undefined;
  Alerts: undefined;
  More: undefined;
};

type AnalyticsPeriod = { projectId: string; days: 7 | 30 | 90 };

export type RootStackParamList = {
  SignIn: undefined;
  EmailCode: { email: string };
  OfficeCode: undefined;
  JoinCompany: undefined;
  Deactivated: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MyHours: undefined;
  TimeEntry: { entryId: string };
  ReportProblem: { entryId?: string; date: string } | undefined;
  CrewStatus: { projectId?: string } | undefined;
  CrewMode: { projectId: string; punchType: "clock_in" | "clock_out" | "break_start" | "break_end" };
  RecordTime: {
    projectId: string;
    userId: string;
    /** The crew mode punch that was refused. */
    refusedPunch?: { punchType: "clock_in" | "clock_out"; costCodeId: string | null; reason: string };
  };
  Timesheets: undefined;
  PersonTimesheet: { userId: string; userName: string; date: string };
  AddEntry: { userId?: string; date?: string } | undefined;
  EditEntry: { entryId: string };
  NailReport: { reportId: string };
  NailReportEditor: { reportId: string; projectId?: string };
  NailIssues: { projectId?: string } | undefined;
  NailIssue: { issueId: string };
  Analytics: undefined;
  AnalyticsHours: AnalyticsPeriod & {
    title: string;
    week?: string;
    costCodeId?: string;
    subset?: "overtime" | "no_pay_rate" | "no_cost_code";
  };
  AnalyticsLateArrivals: AnalyticsPeriod;
  AnalyticsPhotos: AnalyticsPeriod & { startDate: string };
  AnalyticsTickets: AnalyticsPeriod;
  NewPhoto: { photoIds: string[]; projectId?: string };
  AnnotateNewPhoto: { photoId: string; projectId: string; category: string; note: string };
  AnnotatePhoto: { photoId: string };
  PhotoViewer: { photoId: string; photoIds?: string[] };
  Alert: { alertId: string };
  AlertRule: { ruleId: string } | undefined;
  /** `projectId` preselects the project of a new ticket. */
  Ticket: { ticketId: string; isNew?: boolean; projectId?: string };
  TicketSignature: { ticketId: string };
  TicketApproval: { ticketId: string };
  RateClasses: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  FaceEnrollment: { userId: string; userName: string } | undefined;
  FaceSettings: undefined;
  SyncQueue: undefined;
  Projects: undefined;
  ProjectEditor: { projectId: string } | undefined;
  People: undefined;
  Person: { userId: string };
  PersonEditor: { userId: string } | undefined;
  Integrations: undefined;
  Company: undefined;
  CompanySettings: undefined;
  OvertimeRules: undefined;
  OvertimeRuleEditor: undefined;
  CostCodes: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
