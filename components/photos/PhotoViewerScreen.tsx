import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { ChevronLeftIcon, ChevronRightIcon, TrashIcon } from '@/constants/icons';
import { cardColors, cardTones, spacing } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { isReportLocked } from '@/domain/workflow/signing';
import type { Photo } from '@/types/report';
import { useDeletePhoto } from '@/utils/hooks/useChecklistMutations';
import { useEditReport } from '@/utils/hooks/useReportEdits';
import { navigateBack, routes } from '@/utils/routes';

import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ details }: ReportProps) {
  const { t, formatDateTime } = useLocalization();
  const { confirmDeletion } = useDialog();
  const reportId = details.report.id;
  const editReport = useEditReport(reportId);
  const [photoId, setPhotoId] = useState(useLocalSearchParams<{ photoId: string }>().photoId);

  const photo = details.photos.find(({ id }) => id === photoId);
  const photos = details.photos.filter(
    ({ checklistItemId }) => checklistItemId === photo?.checklistItemId,
  );
  const index = photos.findIndex(({ id }) => id === photoId);
  const previousPhoto = photos[index - 1];
  const nextPhoto = photos[index + 1];

  const deletion = useDeletePhoto(reportId, () => {
    const adjacentPhoto = nextPhoto ?? previousPhoto;
    if (adjacentPhoto) setPhotoId(adjacentPhoto.id);
    else navigateBack(routes.step(reportId, 'visual-inspection'));
  });
  if (!photo) return <NotFoundScreen />;

  function showPhoto(shownPhoto: Photo | undefined) {
    if (shownPhoto) setPhotoId(shownPhoto.id);
  }

  function setCaption(_name: 'caption', caption: string) {
    editReport(() => [{ kind: 'update', collection: 'photos', id: photoId, changes: { caption } }]);
  }

  async function deletePhoto() {
    if (await confirmDeletion(t('photo.delete.title'), t('photo.delete.message')))
      deletion.mutate(photoId);
  }

  return (
    <DetailScreen
      details={details}
      stepId="visual-inspection"
      title={t('photo.position', { number: index + 1, total: photos.length })}
      subtitle={details.checklistItems.find(({ id }) => id === photo.checklistItemId)?.text}
      footer={
        <Card>
          <TextField key={photo.id} name="caption" value={photo.caption} onChange={setCaption} />
          <View style={styles.toolbar}>
            <AppText variant="detail" color={cardColors.secondaryText} style={styles.time}>
              {formatDateTime(photo.takenAt)}
            </AppText>
            <IconButton
              icon={ChevronLeftIcon}
              label={t('photo.previous')}
              isDisabled={!previousPhoto}
              onPress={() => showPhoto(previousPhoto)}
            />
            <IconButton
              icon={ChevronRightIcon}
              label={t('photo.next')}
              isDisabled={!nextPhoto}
              onPress={() => showPhoto(nextPhoto)}
            />
            {!isReportLocked(details) && (
              <IconButton
                icon={TrashIcon}
                label={t('photo.delete.action')}
                color={cardTones.error.text}
                onPress={() => void deletePhoto()}
              />
            )}
          </View>
        </Card>
      }
    >
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        onSwipe={(direction) => showPhoto(photos[index + direction])}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm, marginLeft: 0 },
  time: { flex: 1 },
});
