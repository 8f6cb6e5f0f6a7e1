import { MeasurementsScreen } from '@/components/measurements/MeasurementsScreen';
import { ReportLoader } from '@/components/navigation/ReportLoader';

export default function MeasurementsRoute() {
  return <ReportLoader screen={MeasurementsScreen} />;
}
