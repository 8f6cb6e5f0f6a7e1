import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { cardTones, fonts } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { groupPhotosByItem } from '@/domain/workflow/checklist';
import type { Defect } from '@/domain/workflow/defects';
import type { ReportDetails } from '@/types/report';
import { describeDefect } from '@/utils/describeDefect';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { ExpandableList } from './ExpandableList';
import { LinkRow } from './LinkRow';

const FIELD_NAME_BY_FLAG = {
  voc_deviation: 'vocV',
  isc_deviation: 'iscA',
  insulation_positive: 'insPosMOhm',
  insulation_negative: 'insNegMOhm',
  polarity: 'polarityOk',
} as const;

export function DefectList({ details, defects }: { details: ReportDetails; defects: Defect[] }) {
  const localization = useLocalization();
  const photosByItemId = groupPhotosByItem(details.photos);

  function renderDefect(defect: Defect, index: number) {
    const description = describeDefect(defect, localization);
    const photos = defect.kind === 'checklist_item' && photosByItemId.get(defect.item.id);
    const photoCountText = photos ? localization.t('count.photos', { count: photos.length }) : null;
    return (
      <LinkRow
        leading={
          <Badge size={28} style={styles.number} maxFontSizeMultiplier={1}>
            {index + 1}
          </Badge>
        }
        title={`${description.subject}: ${description.finding}`}
        detail={joinParts([description.details, photoCountText])}
        onPress={() => router.navigate(getDefectRoute(details.report.id, defect))}
      />
    );
  }

  return <ExpandableList items={defects} initialCount={10} renderItem={renderDefect} />;
}

function getDefectRoute(reportId: string, defect: Defect) {
  return defect.kind === 'checklist_item'
    ? routes.step(reportId, 'visual-inspection', defect.item.id)
    : routes.string(reportId, defect.assessment.measurement.id, FIELD_NAME_BY_FLAG[defect.flag]);
}

const styles = StyleSheet.create({
  number: {
    alignSelf: 'center',
    backgroundColor: cardTones.error.fill,
    color: cardTones.error.text,
    fontFamily: fonts.bold,
  },
});
