import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ResultBadge } from '@/components/ResultBadge';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { REPORT_STATUS_APPEARANCES } from '@/constants/appearances';
import { CalendarIcon, EllipsisVerticalIcon, MapPinIcon } from '@/constants/icons';
import { cardColors, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { ReportSummary } from '@/types/report';
import { getReportName } from '@/utils/getReportName';
import { joinFacts, joinParts } from '@/utils/text';

interface ReportCardProps {
  report: ReportSummary;
  onPress(): void;
  onOpenMenu(): void;
}

export function ReportCard({ report, onPress, onOpenMenu }: ReportCardProps) {
  const { t, formatDate, formatNumber } = useLocalization();
  const name = getReportName(report, t);
  const SiteIcon = report.siteCity.trim() === '' ? CalendarIcon : MapPinIcon;
  return (
    <View>
      <Touchable onPress={onPress} onLongPress={onOpenMenu} style={cardStyles.white}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="title" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {report.peakPowerKwp !== null && (
              <AppText variant="strong">
                {formatNumber(report.peakPowerKwp)}
                <AppText variant="label" color={cardColors.secondaryText}>
                  {'\u00A0kWp'}
                </AppText>
              </AppText>
            )}
          </View>
          <View style={styles.site}>
            <SiteIcon size={14} color={cardColors.secondaryText} />
            <AppText variant="detail" color={cardColors.secondaryText} numberOfLines={2}>
              {joinParts([report.siteCity, joinFacts([formatDate(report.inspectionDate)])])}
            </AppText>
          </View>
        </View>
        <View style={styles.badges}>
          <StatusBadge
            {...REPORT_STATUS_APPEARANCES[report.status]}
            label={t(`reportStatus.${report.status}`)}
            isUppercase
          />
          <ResultBadge result={report.result} />
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon={EllipsisVerticalIcon}
          label={t('reports.menu', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingRight: 26 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  site: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  menu: { position: 'absolute', top: 3, right: 0 },
});
