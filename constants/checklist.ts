import type { ChecklistGroup } from '@/types/report';

export const CHECKLIST_GROUPS: ChecklistGroup[] = ['dc', 'ac', 'protection', 'labelling'];
export const CUSTOM_TEMPLATE_KEY = 'custom';
