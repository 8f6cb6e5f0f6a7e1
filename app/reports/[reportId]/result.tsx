import { ReportLoader } from '@/components/navigation/ReportLoader';
import { ResultScreen } from '@/components/result/ResultScreen';

export default function ResultRoute() {
  return <ReportLoader screen={ResultScreen} />;
}
