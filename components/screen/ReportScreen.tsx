import { ReadOnlyContext } from '@/components/form/FormContext';
import { isReportLocked } from '@/domain/workflow/signing';
import type { ReportDetails } from '@/types/report';
import { routes } from '@/utils/routes';

import { LockBanner } from './LockBanner';
import { SaveIndicator } from './SaveIndicator';
import { Screen, type ScreenProps } from './Screen';

export interface ReportScreenProps extends ScreenProps {
  details: ReportDetails;
}

/** One element for all renders, so that the memoised header skips them. */
const SAVE_INDICATOR = <SaveIndicator />;

/** A screen of one report. Its fields turn into plain text while the report is locked. */
export function ReportScreen({ details, ...screenProps }: ReportScreenProps) {
  const isLocked = isReportLocked(details);
  return (
    <ReadOnlyContext value={isLocked}>
      <Screen
        parentRoute={routes.overview(details.report.id)}
        accessory={!isLocked && SAVE_INDICATOR}
        banner={isLocked && <LockBanner details={details} />}
        {...screenProps}
      />
    </ReadOnlyContext>
  );
}
