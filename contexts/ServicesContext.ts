import { createContext, useContext } from 'react';

import type { ReportExporter } from '@/pdf/createReportExporter';
import type { Services } from '@/types/services';
import type { Storage } from '@/types/storage';

export interface AppServices extends Services {
  storage: Storage;
  reportExporter: ReportExporter;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
