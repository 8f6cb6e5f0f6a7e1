import { router } from 'expo-router';

import { CircleDashedIcon } from '@/constants/icons';
import { cardTones } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { MissingEntry } from '@/domain/workflow/missingEntries';
import { describeMissingEntry } from '@/utils/describeMissingEntry';

import { ExpandableList } from './ExpandableList';
import { IconCircle } from './IconCircle';
import { LinkRow } from './LinkRow';

interface MissingEntryListProps {
  reportId: string;
  entries: MissingEntry[];
  initialCount?: number;
}

export function MissingEntryList({ reportId, entries, initialCount = 5 }: MissingEntryListProps) {
  const localization = useLocalization();

  function renderEntry(entry: MissingEntry) {
    const { title, detail, href } = describeMissingEntry(reportId, entry, localization);
    return (
      <LinkRow
        leading={<IconCircle icon={CircleDashedIcon} colors={cardTones.warning} size={28} />}
        title={title}
        detail={detail}
        onPress={() => router.navigate(href)}
      />
    );
  }

  return <ExpandableList items={entries} initialCount={initialCount} renderItem={renderEntry} />;
}
