import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { CameraModal } from './CameraModal';
import { LocalThumbnail } from './LocalThumbnail';
import { PhotoGrid } from './PhotoGrid';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { radii, sizes } from '../../constants/theme';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { createThemedStyles } from '../../hooks/useTheme';
import type { LocalPhoto, StoredPhoto, UploadStatusById } from '../../types/photos';
import { Field, type FieldProps } from '../forms/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props extends FieldProps {
  photos: LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
  statusById: UploadStatusById;
  /** Photos already on the server, which count towards `maxCount`. */
  storedPhotos?: readonly StoredPhoto[];
  maxCount?: number;
}

/** Adds photos from the camera or the gallery to a form, and shows how each upload goes. */
export function PhotoField({
  photos,
  onChange,
  statusById,
  storedPhotos = [],
  maxCount = MAX_PHOTO_COUNT,
  label,
  error,
  ...field
}: Props): ReactNode {
  const styles = useStyles();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const earlierPhotos = storedPhotos.filter(({ id }) => !photos.some((photo) => photo.id === id));
  const photoCount = earlierPhotos.length + photos.length;
  const selection = usePhotoSelection(maxCount - photoCount, (added) =>
    onChange([...photos, ...added]),
  );
  const isUploading = Object.values(statusById).includes('uploading');

  function removePhoto(photo: LocalPhoto): void {
    onChange(photos.filter(({ id }) => id !== photo.id));
  }

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <Field
      {...field}
      label={photoCount > 0 ? `${label} · ${photoCount} of ${maxCount}` : label}
      error={selection.errorMessage ?? error}
    >
      <PhotoGrid label="Photo" photos={earlierPhotos}>
        {photos.map((photo, index) => (
          <LocalThumbnail
            key={photo.id}
            name={`photo ${earlierPhotos.length + index + 1}`}
            uri={photo.uri}
            status={statusById[photo.id]}
            onRemove={selection.isPreparing ? undefined : () => removePhoto(photo)}
          />
        ))}
        {selection.isPreparing && (
          <View style={styles.addButton}>
            <ActivityIndicator aria-label="Preparing photos" />
          </View>
        )}
        {photoCount < maxCount && !selection.isPreparing && !isUploading && (
          <>
            <Touchable aria-label="Take a photo" onPress={openCamera} style={styles.addButton}>
              <Icon name="camera-outline" size={26} color="blue" />
            </Touchable>
            <Touchable
              aria-label="Add from gallery"
              onPress={selection.addFromGallery}
              style={styles.addButton}
            >
              <Icon name="images-outline" size={24} color="blue" />
            </Touchable>
          </>
        )}
      </PhotoGrid>
      {isCameraOpen && (
        <CameraModal
          onCapture={(uri) => {
            setIsCameraOpen(false);
            void selection.addFromCamera(uri);
          }}
          // iOS presents the gallery from the modal, so the modal must outlast it.
          onChooseGallery={() => selection.addFromGallery().then(() => setIsCameraOpen(false))}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addButton: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.small,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
