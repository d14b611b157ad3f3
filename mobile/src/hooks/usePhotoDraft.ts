import type { SellerProduct } from '@toptan/contract/seller-products';
import { useState } from 'react';
import { sendPhoto, sendPhotoRemoval } from '@/api/endpoints/seller-products';
import { refusalIn } from '@/api/failure';
import type { PickedPhoto } from '@/lib/photo-picker';

export interface PhotoDraft {
  /** Photos that the server has, less those the seller removed. */
  kept: SellerProduct['photos'];
  /** Not uploaded yet. */
  waiting: PickedPhoto[];
  /** The waiting photo that the server turned down. */
  refused: PickedPhoto | undefined;
  changed: boolean;
  add: (photos: PickedPhoto[]) => void;
  dropKept: (name: string) => void;
  dropWaiting: (photo: PickedPhoto) => void;
  /** Sends the changes one by one. After a failure, another call goes on from where it stopped. */
  send: (product: SellerProduct, onProgress: (product: SellerProduct) => void) => Promise<void>;
}

export function usePhotoDraft(saved: SellerProduct | undefined): PhotoDraft {
  const [waiting, setWaiting] = useState<PickedPhoto[]>([]);
  const [removed, setRemoved] = useState<string[]>([]);
  const [refused, setRefused] = useState<PickedPhoto>();
  const dropWaiting = (photo: PickedPhoto): void => setWaiting((all) => all.filter((each) => each !== photo));

  const send: PhotoDraft['send'] = async ({ id, photos }, onProgress) => {
    // Removals go first, to make room.
    for (const name of removed) {
      if (photos.some((photo) => photo.name === name)) onProgress(await sendPhotoRemoval(id, name));
      setRemoved((all) => all.filter((each) => each !== name));
    }
    for (const photo of waiting) {
      const product = await sendPhoto(id, photo).catch((error: unknown) => {
        setRefused(refusalIn(error) && photo);
        throw error;
      });
      onProgress(product);
      dropWaiting(photo);
    }
  };

  return {
    kept: saved?.photos.filter(({ name }) => !removed.includes(name)) ?? [],
    waiting,
    refused,
    changed: waiting.length + removed.length > 0,
    add: (photos) => setWaiting((all) => [...all, ...photos]),
    dropKept: (name) => setRemoved((all) => [...all, name]),
    dropWaiting,
    send,
  };
}
