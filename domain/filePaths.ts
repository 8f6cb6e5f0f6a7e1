import type { RelativePath } from '@/types/report';

export const REPORTS_DIRECTORY = 'reports';
export const PROFILE_DIRECTORY = 'profile';

export function getReportDirectory(reportId: string): RelativePath {
  return `${REPORTS_DIRECTORY}/${reportId}`;
}

export function getPhotoPath(reportId: string, photoId: string): RelativePath {
  return `${getReportDirectory(reportId)}/photos/${photoId}.jpg`;
}

export function getThumbnailPath(photoPath: RelativePath): RelativePath {
  return photoPath.replace(/\.jpg$/, '.thumbnail.jpg');
}

export function getFinalDirectory(reportId: string): RelativePath {
  return `${getReportDirectory(reportId)}/final`;
}

/** No row refers to draft files, so start-up removes them as orphans. */
export function getDraftDirectory(reportId: string): RelativePath {
  return `${getReportDirectory(reportId)}/draft`;
}

export function getLogoPath(logoId: string): RelativePath {
  return `${PROFILE_DIRECTORY}/logo-${logoId}.png`;
}
