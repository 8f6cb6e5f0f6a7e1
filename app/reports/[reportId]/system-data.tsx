import { ReportLoader } from '@/components/navigation/ReportLoader';
import { SystemDataScreen } from '@/components/system-data/SystemDataScreen';

export default function SystemDataRoute() {
  return <ReportLoader screen={SystemDataScreen} />;
}
