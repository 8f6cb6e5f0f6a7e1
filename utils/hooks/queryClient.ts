import { QueryClient } from '@tanstack/react-query';

export const queryKeys = {
  services: ['services'],
  storage: ['storage'],
  orphanRemoval: ['orphanRemoval'],
  deviceLocale: ['deviceLocale'],
  profile: ['profile'],
  languagePreference: ['languagePreference'],
  cameraPermission: ['cameraPermission'],
  reportList: ['reportList'],
  report: (reportId: string) => ['report', reportId],
  reportFiles: (reportId: string, signatureIds: string[]) => [
    'reportFiles',
    reportId,
    signatureIds,
  ],
} as const;

/** The cache holds edits that are not stored yet, so nothing refetches or expires by default. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
