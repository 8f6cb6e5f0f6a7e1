import type { ReportEdit } from './edits';
import type { InspectorProfile, LanguagePreference, ProfileChanges } from './profile';
import type { Photo, ReportDetails, ReportSummary, Signature } from './report';

export interface FinalFiles {
  /** The signatures that the files show. Storing fails if the report no longer has exactly these. */
  signatureIds: string[];
  html: string;
  temporaryPdfUri: string;
  pdfFileName: string;
  pageCount: number;
}

/** Every function rejects with a `StorageError` and then leaves the stored data unchanged. */
export interface ReportRepository {
  /** Newest first. */
  listReports(): Promise<ReportSummary[]>;
  /** Resolves with null if no report has this id. */
  loadReport(reportId: string): Promise<ReportDetails | null>;
  /** Stores a new or duplicated report, which has no photos and no signatures. */
  insertReport(details: ReportDetails): Promise<void>;
  /** Writes all edits atomically. A single edit is a single statement. */
  saveEdits(reportId: string, edits: ReportEdit[]): Promise<void>;
  deleteReport(reportId: string): Promise<void>;
  /** Resizes and stores a captured photo with its thumbnail, and deletes the captured file. */
  addPhoto(reportId: string, checklistItemId: string, capturedUri: string): Promise<Photo>;
  deletePhoto(photoId: string): Promise<void>;
  /** Deletes a custom item together with its photos. */
  deleteChecklistItem(checklistItemId: string): Promise<void>;
  /** Checks the signing rules against the stored report. The second signature completes it. */
  addSignature(signature: Signature): Promise<void>;
  /** Deletes all signatures and the final files, and returns the status to draft. */
  reopenReport(reportId: string): Promise<void>;
  storeFinalFiles(reportId: string, finalFiles: FinalFiles): Promise<void>;
}

export interface ProfileRepository {
  /** Resolves with an empty profile on a fresh install. */
  loadProfile(): Promise<InspectorProfile>;
  updateProfile(changes: ProfileChanges): Promise<void>;
  /** Converts and stores a picked image, or removes the logo if `pickedUri` is null. */
  replaceLogo(pickedUri: string | null): Promise<InspectorProfile['logoUri']>;
  /** Copies an unreadable profile to a backup key and stores an empty profile in its place. */
  archiveUnreadableProfile(): Promise<void>;
  loadLanguagePreference(): Promise<LanguagePreference>;
  saveLanguagePreference(preference: LanguagePreference): Promise<void>;
}

export interface Storage {
  reports: ReportRepository;
  profile: ProfileRepository;
  /** Deletes files that no row and no profile refers to. Safe beside other storage calls. */
  removeOrphanFiles(): Promise<void>;
}
