import { CHECKLIST_GROUPS, CUSTOM_TEMPLATE_KEY } from '@/constants/checklist';
import type { ChecklistItem, Photo, Verdict } from '@/types/report';

export function isCustomItem({ templateKey }: ChecklistItem): boolean {
  return templateKey === CUSTOM_TEMPLATE_KEY;
}

/** Orders items by group, which puts each custom item at the end of its group. */
export function sortChecklistItems(items: ChecklistItem[]): ChecklistItem[] {
  return CHECKLIST_GROUPS.flatMap((group) => items.filter((item) => item.group === group));
}

export function countVerdicts(items: ChecklistItem[]): Record<Verdict, number> {
  const counts = { unset: 0, pass: 0, fail: 0, na: 0 };
  for (const { verdict } of items) counts[verdict] += 1;
  return counts;
}

export function groupPhotosByItem(photos: Photo[]): Map<string, Photo[]> {
  const photosByItemId = new Map<string, Photo[]>();
  for (const photo of photos) {
    const itemPhotos = photosByItemId.get(photo.checklistItemId) ?? [];
    itemPhotos.push(photo);
    photosByItemId.set(photo.checklistItemId, itemPhotos);
  }
  return photosByItemId;
}
