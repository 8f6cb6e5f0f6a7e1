import { ReportLoader } from '@/components/navigation/ReportLoader';
import { OverviewScreen } from '@/components/overview/OverviewScreen';

export default function OverviewRoute() {
  return <ReportLoader screen={OverviewScreen} />;
}
