import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native/core';
import { usePhotoUri } from '../../api/photos/hooks';
import type { Photo } from '../../api/photos/queries';
import { Icon } from '../ui/Icon';

/** A square as wide as its parent. */
export function PhotoThumbnail({ photo }: { photo: Photo }): ReactNode {
  const { data: uri, error } = usePhotoUri(photo, 'thumbnail');
  return (
    <Square aria-hidden>
      {uri ? (
        // A pending photo is full size; `resize` keeps Android from decoding all of it.
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        Boolean(error) && <Icon icon={ImageOff} />
      )}
    </Square>
  );
}

const Square = styled.View`
  width: 100%;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;
