import { ReportLoader } from '@/components/navigation/ReportLoader';
import { StringScreen } from '@/components/string-form/StringScreen';

export default function StringRoute() {
  return <ReportLoader screen={StringScreen} />;
}
