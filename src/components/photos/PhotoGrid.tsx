import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';
import { useImageSource } from '../../hooks/useImageSource';
import type { StoredPhoto } from '../../types/photos';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';

interface Props<Photo> extends PropsWithChildren {
  /** What one picture is, such as "Fault photo". */
  label: string;
  photos: readonly Photo[];
  /** Adds a remove button to the viewer, which closes the viewer and calls this. */
  onRemove?: (photo: Photo) => void;
}

/** Thumbnails of uploaded photos that open in a full-screen viewer. `children` follow them. */
export function PhotoGrid<Photo extends StoredPhoto>({
  label,
  photos,
  onRemove,
  children,
}: Props<Photo>): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function removePhoto(photo: Photo): void {
    setOpenIndex(null);
    onRemove?.(photo);
  }

  return (
    <Row isWrapping>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`${label} ${index + 1} of ${photos.length}`}
          onPress={() => setOpenIndex(index)}
        >
          <StoredThumbnail path={photo.thumbnailUrl} />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          label={label}
          photos={photos}
          initialIndex={openIndex}
          onRemove={onRemove && removePhoto}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

function StoredThumbnail({ path }: { path: string }): ReactNode {
  return <Thumbnail source={useImageSource(path)} />;
}
