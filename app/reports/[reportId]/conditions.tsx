import { ConditionsScreen } from '@/components/measurements/ConditionsScreen';
import { ReportLoader } from '@/components/navigation/ReportLoader';

export default function ConditionsRoute() {
  return <ReportLoader screen={ConditionsScreen} />;
}
