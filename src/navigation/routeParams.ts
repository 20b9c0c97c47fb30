import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DocumentFilter } from '../lib/documents/documentLists';
import type { ScanTarget } from '../store/scanDraftStore';

export type TabParams = {
  Home: undefined;
  Vault: { filter: DocumentFilter } | undefined;
  SeaService: undefined;
  Assistant: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Scan: ScanTarget;
  /** Reviews or edits `documentId`. Without it, creates a document that has no scan. */
  DocumentForm: { documentId?: string; predecessorId?: string } | undefined;
  DocumentDetail: { documentId: string };
  PageViewer: { documentId: string; pageIndex: number };
  AiConsent: undefined;

  VoyageForm: { voyageId: string } | undefined;
  VoyageImport: undefined;
  Promotion: undefined;

  Readiness: undefined;
  CvBuilder: undefined;
  Profile: undefined;
  /** `documentIds` is the initial selection. */
  ShareCopies: { documentIds: string[] };

  Backup: undefined;
  ConflictReview: { conflictId: string };
  RenewSignIn: undefined;

  Subscription: undefined;
  AlertSettings: undefined;
  RecoveryCode: undefined;
  DataTransfer: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Legal: { page: 'privacy' | 'terms' };
  Licences: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;
