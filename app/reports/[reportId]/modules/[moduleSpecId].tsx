import { ReportLoader } from '@/components/navigation/ReportLoader';
import { ModuleSpecScreen } from '@/components/system-data/ModuleSpecScreen';

export default function ModuleSpecRoute() {
  return <ReportLoader screen={ModuleSpecScreen} />;
}
