import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import styled, { useTheme } from 'styled-components/native/core';
import { usePhotoUri } from '../../api/photos/hooks';
import type { Photo } from '../../api/photos/queries';
import { QueryView } from '../QueryView';
import { Column } from '../ui/Stack';
import { ZoomableImage } from './ZoomableImage';

interface Size {
  width: number;
  height: number;
}

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

/** Fills its parent with one photo at a time, and downloads only that one and its neighbours. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactNode {
  const [size, setSize] = useState<Size>();
  const listRef = useRef<FlatList<Photo>>(null);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (index !== scrolledIndex.current) {
      scrolledIndex.current = index;
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }, [index]);

  return (
    <Column
      isFlexible
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered can be measured as empty.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          extraData={size}
          keyExtractor={photo => photo.id}
          initialScrollIndex={scrolledIndex.current}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          onScroll={event => {
            scrolledIndex.current = Math.round(
              event.nativeEvent.contentOffset.x / size.width,
            );
            onIndexChange(scrolledIndex.current);
          }}
          renderItem={({ item }) => <PhotoPage photo={item} size={size} />}
        />
      )}
    </Column>
  );
}

function PhotoPage({ photo, size }: { photo: Photo; size: Size }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = usePhotoUri(photo, 'full');
  const label = t('fieldWork.photos.label', {
    description: photo.caption ?? t('fieldWork.photos.noCaption'),
  });
  return (
    <PageFrame style={size}>
      <QueryView
        query={query}
        skeleton={
          <ActivityIndicator
            color={colors.text}
            aria-label={t('states.loading')}
          />
        }
      >
        {uri => <ZoomableImage {...size} uri={uri} label={label} />}
      </QueryView>
    </PageFrame>
  );
}

const PageFrame = styled.View`
  justify-content: center;
  overflow: hidden;
`;
