import {cropPhoto, getPhotoFile, listUnusedPhotos, uploadPhoto} from '#contract/photos/endpoints';
import {fileCall, portrait, upload} from '../support/photos.ts';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(uploadPhoto, async () => ({file: await portrait()})),
    sample(listUnusedPhotos),
    sample(cropPhoto, async ({hero}) => ({
      params: {id: (await upload(hero)).id},
      body: {x: 20, y: 0, zoom: 150},
    })),
    sample(getPhotoFile, async ({hero}) => fileCall((await upload(hero)).cardUrl), {
      openToOthers:
        'The signed URL is the permission, and only those who may see the photo get it.',
    }),
  ],
};
