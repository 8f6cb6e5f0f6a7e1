import type { RelativePath } from './report';

/** The files of a built report, in the document directory. */
export interface ReportFiles {
  htmlPath: RelativePath;
  pdfPath: RelativePath;
  fileName: string;
  pageCount: number;
  sizeBytes: number;
}

export type BuildProgress =
  { stage: 'photos'; completedCount: number; totalCount: number } | { stage: 'printing' };
