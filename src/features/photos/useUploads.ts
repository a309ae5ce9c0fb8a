import {useEffect, useRef, useState} from 'react';
import {photoErrors, uploadPhoto} from '#contract/photos/endpoints';
import {PHOTO_MAX_BYTES} from '#contract/photos/limits';
import type {PhotoView} from '#contract/photos/views';
import {useReconnect, useSay} from '../../hooks';
import {call, type ApiError, type Result} from '../../services/http';
import {forgetPicked, type PickedPhoto} from '../../services/photoPicker';

export interface Upload {
  picked: PickedPhoto;
  abort: AbortController;
  /** From 0 to 1. */
  progress: number;
  attempts: number;
  error?: ApiError;
}

export interface Uploads {
  /** Photos on their way, and those that failed. */
  items: Upload[];
  isSending: boolean;
  /** Also tries a failed one again. */
  send: (picked: PickedPhoto) => void;
  drop: (upload: Upload) => void;
}

/** A photo that itself breaks the connection must not be sent for ever. */
const AUTOMATIC_ATTEMPTS = 3;

function abandon({picked, abort}: Upload): void {
  abort.abort();
  forgetPicked(picked);
}

/** Sends one photo at a time, which keeps their order and spares a poor connection. */
export function useUploads(onUploaded: (photo: PhotoView) => void): Uploads {
  const say = useSay();
  const [items, setItems] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const without = (picked: PickedPhoto) => (all: Upload[]) =>
    all.filter(item => item.picked !== picked);

  // Leaving the form stops whatever is still on its way.
  const current = useRef(items);
  useEffect(() => void (current.current = items), [items]);
  useEffect(() => () => current.current.forEach(abandon), []);

  function send(picked: PickedPhoto) {
    const earlier = items.find(item => item.picked === picked);
    const attempts = (earlier?.attempts ?? 0) + 1;
    const upload: Upload = {picked, abort: new AbortController(), progress: 0, attempts};
    const {file} = picked;
    const update = (change: Partial<Upload>) =>
      setItems(all => all.map(item => (item.abort === upload.abort ? {...item, ...change} : item)));

    async function transfer(): Promise<Result<PhotoView>> {
      const {photo_too_large: tooLarge} = photoErrors;
      if ('size' in file && file.size > PHOTO_MAX_BYTES)
        return {error: {...tooLarge, message: say(tooLarge)}};
      const onProgress = (progress: number) => update({progress});
      return call(uploadPhoto, {}, {file, onProgress, signal: upload.abort.signal});
    }

    setItems(all =>
      earlier ? all.map(item => (item.picked === picked ? upload : item)) : [...all, upload],
    );
    queue.current = queue.current.then(async () => {
      const {data, error} = await transfer();
      if (error) return update({error});
      setItems(without(picked));
      onUploaded(data);
      forgetPicked(picked);
    });
  }

  useReconnect(() => {
    for (const {picked, error, attempts} of items)
      if (error?.code === 'offline' && attempts < AUTOMATIC_ATTEMPTS) send(picked);
  });

  return {
    items,
    isSending: items.some(item => !item.error),
    send,
    drop(upload) {
      abandon(upload);
      setItems(without(upload.picked));
    },
  };
}
