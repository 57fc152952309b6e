import { type ReactNode, useState } from 'react';

import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteDocument } from '../../hooks/queries/documents';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import type { StoredPhoto } from '../../types/photos';
import { hasRole } from '../../utils/roles';

interface Props {
  label: string;
  documents: StoredPhoto[];
}

/** Document images that open in the viewer, where an administrator can remove one. */
export function DocumentGrid({ label, documents }: Props): ReactNode {
  const isAdministrator = hasRole(useCurrentUser(), 'admin');
  const [documentToRemove, setDocumentToRemove] = useState<StoredPhoto | null>(null);
  return (
    <>
      <PhotoGrid
        label={label}
        photos={documents}
        onRemove={isAdministrator ? setDocumentToRemove : undefined}
      />
      {documentToRemove && (
        <RemovalSheet photoId={documentToRemove.id} onClose={() => setDocumentToRemove(null)} />
      )}
    </>
  );
}

function RemovalSheet({ photoId, onClose }: { photoId: string; onClose: () => void }): ReactNode {
  const toast = useToast();
  const deleteDocument = useDeleteDocument(photoId);

  function removeDocument(): void {
    deleteDocument.mutate(undefined, {
      onSuccess() {
        toast.showSuccess('Image removed');
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      title="Remove this image?"
      message="It will be deleted for everyone. The asset’s change history will show that you removed it."
      confirm={{
        label: 'Remove image',
        variant: 'danger',
        isBusy: deleteDocument.isPending,
        onPress: removeDocument,
      }}
      error={deleteDocument.error}
      onClose={onClose}
    />
  );
}
