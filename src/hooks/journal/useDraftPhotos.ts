import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { ENTRY_MAX_PHOTO_COUNT } from '@/domain/entry';
import type { PhotoSource } from '@/platform/photoPicker';
import { importPhotos, type PhotoImport } from '@/services/journal/importPhotos';

import { useAccount } from '../useAccount';
import { usePlatform } from '../useAppServices';
import type { UpdateEntryDraft } from './useEntryEditor';

export interface DraftPhotos {
  photoIds: string[];
  isImporting: boolean;
  failure: PhotoImport['failure'];
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (photoId: string) => void;
}

export function useDraftPhotos(photoIds: string[], updateDraft: UpdateEntryDraft): DraftPhotos {
  const account = useAccount();
  const { photoPicker } = usePlatform();
  const maxCount = ENTRY_MAX_PHOTO_COUNT - photoIds.length;
  const photoImport = useMutation({
    mutationFn: (source: PhotoSource) => importPhotos(account, photoPicker, { source, maxCount }),
  });

  function attachPhotos({ photos }: PhotoImport): void {
    if (photos.length === 0) return;
    updateDraft((draft) => ({
      photoIds: [...draft.photoIds, ...photos.map(({ id }) => id)],
      addedPhotos: [...draft.addedPhotos, ...photos],
    }));
  }

  return {
    photoIds,
    isImporting: photoImport.isPending,
    failure: photoImport.data?.failure ?? null,
    addPhotos: (source) => {
      Keyboard.dismiss();
      // A callback passed to `mutate` does not run after the editor has closed.
      photoImport.mutate(source, { onSuccess: attachPhotos });
    },
    removePhoto: (photoId) => {
      if (photoImport.isSuccess) photoImport.reset();
      updateDraft((draft) => ({ photoIds: draft.photoIds.filter((id) => id !== photoId) }));
    },
  };
}
