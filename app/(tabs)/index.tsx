export { ReportListScreen as default } from '@/components/report-list/ReportListScreen';
