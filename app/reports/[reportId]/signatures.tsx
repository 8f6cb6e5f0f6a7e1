import { ReportLoader } from '@/components/navigation/ReportLoader';
import { SignaturesScreen } from '@/components/signatures/SignaturesScreen';

export default function SignaturesRoute() {
  return <ReportLoader screen={SignaturesScreen} />;
}
