import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {photoErrors, uploadPhoto} from '#contract/photos/endpoints';
import {PHOTO_MAX_BYTES} from '#contract/photos/limits';
import type {PhotoView} from '#contract/photos/views';
import {useReconnect, useSay} from '../../hooks';
import {call, type ApiError, type Result} from '../../services/http';
import {forgetPicked, keepPicked, recallPicked, type PickedPhoto} from '../../services/photoPicker';
import {watchInterruption} from '../../services/session';
import {isUnsent, type PhotoSlot} from './slots';

export interface Upload {
  /** Shows the photo meanwhile. */
  uri?: string;
  /** From 0 to 1. */
  progress: number;
  error?: ApiError;
}

export interface Uploads {
  of: (id: string) => Upload;
  isSending: boolean;
  add: (picked: PickedPhoto[]) => void;
  retry: (id: string) => void;
  drop: (id: string) => void;
  showCropped: (photo: PhotoView) => void;
}

interface Transfer {
  picked: Promise<PickedPhoto | null>;
  abort: AbortController;
  attempts: number;
}

export const FILE_GONE = 'file_gone';

/** A photo that itself breaks the connection must not be sent for ever. */
const AUTOMATIC_ATTEMPTS = 3;

/**
 * Sends the unsent photos among `slots`, one at a time to spare a poor connection, and puts each in
 * its place. Those that are there from the start were picked before a restart.
 */
export function useUploads(
  slots: PhotoSlot[],
  changeSlots: (change: (slots: PhotoSlot[]) => PhotoSlot[]) => void,
  /** Whether the slots are still stored once the screen is left. */
  outliveScreen: boolean,
): Uploads {
  const say = useSay();
  const [uploads, setUploads] = useState<Record<string, Upload>>({});
  const transfers = useRef(new Map<string, Transfer>());
  const queue = useRef(Promise.resolve());
  const unsentIds = slots.filter(isUnsent).map(({id}) => id);

  const update = (id: string, change: Partial<Upload>) =>
    setUploads(all => ({...all, [id]: {progress: 0, ...all[id], ...change}}));

  async function transmit(id: string, transfer: Transfer): Promise<Result<PhotoView>> {
    const {file} = (await transfer.picked) ?? {};
    if (!file) return {error: {status: 0, code: FILE_GONE, message: say('photos:fileGone')}};
    const {photo_too_large: tooLarge} = photoErrors;
    if ('size' in file && file.size > PHOTO_MAX_BYTES)
      return {error: {...tooLarge, message: say(tooLarge)}};
    const onProgress = (progress: number) => update(id, {progress});
    return call(uploadPhoto, {}, {file, onProgress, signal: transfer.abort.signal});
  }

  function send(id: string, picked: Transfer['picked']) {
    const earlier = transfers.current.get(id);
    earlier?.abort.abort();
    const transfer = {picked, abort: new AbortController(), attempts: (earlier?.attempts ?? 0) + 1};
    transfers.current.set(id, transfer);
    void picked.then(photo => update(id, {uri: photo?.uri, progress: 0, error: undefined}));
    queue.current = queue.current.then(async () => {
      const {data, error} = await transmit(id, transfer);
      if (transfer.abort.signal.aborted) return;
      if (error) update(id, {error});
      else finish(id, [data]);
    });
  }

  function finish(id: string, replacement: PhotoSlot[]) {
    transfers.current.get(id)?.abort.abort();
    transfers.current.delete(id);
    changeSlots(all => all.flatMap(slot => (slot.id === id ? replacement : slot)));
    forgetPicked({uri: id});
  }

  function retry(id: string) {
    const transfer = transfers.current.get(id);
    if (transfer) send(id, transfer.picked);
  }

  const resume = useEffectEvent(() => unsentIds.forEach(id => send(id, recallPicked(id))));
  useEffect(() => {
    const started = transfers.current;
    const wasInterrupted = watchInterruption();
    resume();
    return () =>
      started.forEach(({abort}, uri) => {
        abort.abort();
        if (!outliveScreen && !wasInterrupted()) forgetPicked({uri});
      });
  }, [outliveScreen]);

  useReconnect(() => {
    for (const [id, {attempts}] of transfers.current)
      if (uploads[id]?.error?.code === 'offline' && attempts < AUTOMATIC_ATTEMPTS) retry(id);
  });

  return {
    of: id => uploads[id] ?? {progress: 0},
    isSending: unsentIds.some(id => !uploads[id]?.error),
    add(picked) {
      changeSlots(all => [...all, ...picked.map(({uri}) => ({id: uri, unsent: true as const}))]);
      for (const photo of picked) {
        keepPicked(photo);
        send(photo.uri, Promise.resolve(photo));
      }
    },
    retry,
    // A photo that is on the profile already comes back with the profile, and is no unsaved edit.
    showCropped: photo =>
      changeSlots(all =>
        all.map(slot => (slot.id === photo.id && !('reviewStatus' in slot) ? photo : slot)),
      ),
    drop: id => finish(id, []),
  };
}
