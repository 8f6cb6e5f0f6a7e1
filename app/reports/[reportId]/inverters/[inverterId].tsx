import { ReportLoader } from '@/components/navigation/ReportLoader';
import { InverterScreen } from '@/components/system-data/InverterScreen';

export default function InverterRoute() {
  return <ReportLoader screen={InverterScreen} />;
}
