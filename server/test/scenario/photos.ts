import {getPhotoFile, listUnusedPhotos, uploadPhoto} from '#contract/photos/endpoints';
import {fileCall, portrait, upload} from '../support/photos.ts';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(uploadPhoto, async () => ({file: await portrait()})),
    sample(listUnusedPhotos),
    sample(getPhotoFile, async ({hero}) => fileCall((await upload(hero)).cardUrl), {
      openToOthers:
        'The signed URL is the permission, and only those who may see the photo get it.',
    }),
  ],
};
