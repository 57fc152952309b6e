import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { MediaModal } from './MediaFrame';
import { useImageSource } from '../../hooks/useImageSource';
import { useTheme } from '../../hooks/useTheme';
import type { StoredPhoto } from '../../types/photos';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props<Photo> {
  label: string;
  photos: readonly Photo[];
  initialIndex: number;
  onRemove?: (photo: Photo) => void;
  onClose: () => void;
}

/** Full-screen photos: swipe between them, pinch or double-tap to zoom. */
export function PhotoViewer<Photo extends StoredPhoto>({
  label,
  photos,
  initialIndex,
  onRemove,
  onClose,
}: Props<Photo>): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const currentPhoto = photos[index];
  return (
    <MediaModal
      title={`${label} · ${index + 1} of ${photos.length}`}
      onClose={onClose}
      headerAction={
        onRemove &&
        currentPhoto && (
          <IconButton
            icon="trash-outline"
            label="Remove"
            color="onFill"
            onPress={() => onRemove(currentPhoto)}
          />
        )
      }
    >
      <Gallery
        data={[...photos]}
        initialIndex={initialIndex}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo) => <FullSizePhoto path={photo.url} />}
        onIndexChange={setIndex}
      />
    </MediaModal>
  );
}

function FullSizePhoto({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const source = useImageSource(path);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <View style={[styles.page, { width, height }]}>
      {status === 'loading' && <ActivityIndicator size="large" color={colors.onFill} />}
      {status === 'failed' && <Text color="onFill">Couldn’t load this photo.</Text>}
      <Image
        source={source}
        alt=""
        contentFit="contain"
        allowDownscaling={false}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { alignItems: 'center', justifyContent: 'center' } });
