import { ReportLoader } from '@/components/navigation/ReportLoader';
import { PhotoViewerScreen } from '@/components/photos/PhotoViewerScreen';

export default function PhotoViewerRoute() {
  return <ReportLoader screen={PhotoViewerScreen} />;
}
