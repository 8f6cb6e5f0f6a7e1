import type { InspectionResult, ReportStatus } from '@/types/report';

import {
  CircleCheckIcon,
  CircleDashedIcon,
  CircleXIcon,
  ClockIcon,
  LockIcon,
  PencilIcon,
  TriangleAlertIcon,
  type LucideIcon,
} from './icons';
import type { Tone } from './theme';

export interface Appearance {
  tone: Tone;
  icon: LucideIcon;
}

export const REPORT_STATUS_APPEARANCES: Record<ReportStatus, Appearance> = {
  draft: { tone: 'info', icon: PencilIcon },
  completed: { tone: 'neutral', icon: LockIcon },
};

export const RESULT_APPEARANCES: Record<InspectionResult, Appearance> = {
  none: { tone: 'neutral', icon: CircleDashedIcon },
  passed: { tone: 'ok', icon: CircleCheckIcon },
  passed_with_defects: { tone: 'warning', icon: TriangleAlertIcon },
  failed: { tone: 'error', icon: CircleXIcon },
};

export const STEP_STATUS_APPEARANCES = {
  not_started: { tone: 'neutral', icon: CircleDashedIcon },
  in_progress: { tone: 'warning', icon: ClockIcon },
  complete: { tone: 'ok', icon: CircleCheckIcon },
} satisfies Record<string, Appearance>;

export const STRING_STATUS_APPEARANCES = {
  ok: { tone: 'ok', icon: CircleCheckIcon },
  flagged: { tone: 'error', icon: TriangleAlertIcon },
  open: { tone: 'neutral', icon: CircleDashedIcon },
} satisfies Record<string, Appearance>;
