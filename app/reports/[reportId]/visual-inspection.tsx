import { ReportLoader } from '@/components/navigation/ReportLoader';
import { VisualInspectionScreen } from '@/components/visual-inspection/VisualInspectionScreen';

export default function VisualInspectionRoute() {
  return <ReportLoader screen={VisualInspectionScreen} />;
}
