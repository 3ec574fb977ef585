import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import type { Photo } from '../../../api/photos/queries';
import type { QueryState } from '../../../api/useStoreQuery';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { QueryView } from '../../../components/QueryView';
import { Icon } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { Touchable } from '../../../components/ui/Touchable';

// Every photo is inlined in one HTML string, which the phone converts in memory.
const MAX_PHOTO_COUNT = 24;

interface PhotoSelectionProps {
  photos: QueryState<Photo[]>;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function PhotoSelection({
  photos,
  selectedIds,
  onChange,
}: PhotoSelectionProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const allIds = photos.data?.map(photo => photo.id) ?? [];

  function selectPhotos(ids: string[]): void {
    if (ids.length > MAX_PHOTO_COUNT) {
      showToast({
        tone: 'info',
        text: t('documents.report.photoLimit', { limit: MAX_PHOTO_COUNT }),
      });
    }
    onChange(ids.slice(0, MAX_PHOTO_COUNT));
  }

  function togglePhoto(id: string): void {
    selectPhotos(
      selectedIds.includes(id)
        ? selectedIds.filter(otherId => otherId !== id)
        : [...selectedIds, id],
    );
  }

  if (allIds.length === 0) {
    return (
      <Section title={t('documents.report.photos')}>
        <QueryView query={photos} skeleton={<Skeleton cardCount={1} />}>
          {() => (
            <Text color="secondaryText">{t('documents.report.noPhotos')}</Text>
          )}
        </QueryView>
      </Section>
    );
  }
  return (
    <Section
      title={t('documents.report.chosenPhotos', {
        chosen: selectedIds.length,
        total: allIds.length,
      })}
      action={
        selectedIds.length > 0
          ? {
              label: t('documents.report.selectNone'),
              onPress: () => onChange([]),
            }
          : {
              label: t('documents.report.selectAll'),
              onPress: () => selectPhotos(allIds),
            }
      }
    >
      <Grid>
        {photos.data?.map((photo, index) => (
          <PhotoCheckbox
            key={photo.id}
            photo={photo}
            label={
              photo.caption ??
              t('documents.report.photo', { position: index + 1 })
            }
            isChecked={selectedIds.includes(photo.id)}
            onPress={() => togglePhoto(photo.id)}
          />
        ))}
      </Grid>
    </Section>
  );
}

interface PhotoCheckboxProps {
  photo: Photo;
  label: string;
  isChecked: boolean;
  onPress(): void;
}

function PhotoCheckbox({
  photo,
  label,
  isChecked,
  onPress,
}: PhotoCheckboxProps): ReactNode {
  return (
    <Cell
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <PhotoThumbnail photo={photo} />
      <CheckMark $isChecked={isChecked}>
        {isChecked && <Icon icon={Check} color="onPrimary" isSmall />}
      </CheckMark>
    </Cell>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: -${({ theme }) => theme.spacing.xs}px;
`;

const Cell = styled(Touchable)`
  width: 33.33%;
  padding: ${({ theme }) => theme.spacing.xs}px;
`;

const CheckMark = styled.View<{ $isChecked: boolean }>`
  position: absolute;
  top: ${({ theme }) => theme.spacing.md}px;
  right: ${({ theme }) => theme.spacing.md}px;
  width: 26px;
  height: 26px;
  align-items: center;
  justify-content: center;
  border: 2px solid
    ${({ theme, $isChecked }) =>
      $isChecked ? theme.colors.surface : theme.colors.outline};
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $isChecked }) =>
    $isChecked ? theme.colors.primary : theme.colors.card};
`;
