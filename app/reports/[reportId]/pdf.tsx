import { ReportLoader } from '@/components/navigation/ReportLoader';
import { PdfScreen } from '@/components/pdf/PdfScreen';

export default function PdfRoute() {
  return <ReportLoader screen={PdfScreen} />;
}
