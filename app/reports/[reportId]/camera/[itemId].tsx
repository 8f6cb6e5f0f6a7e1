import { ReportLoader } from '@/components/navigation/ReportLoader';
import { CameraScreen } from '@/components/photos/CameraScreen';

export default function CameraRoute() {
  return <ReportLoader screen={CameraScreen} />;
}
