import type {Files} from './types';

let lastUrl = '';

export const forgetFiles: Files['forgetFiles'] = () => URL.revokeObjectURL(lastUrl);

export const handOverFile: Files['handOverFile'] = async ({name, mediaType, content}) => {
  forgetFiles();
  lastUrl = URL.createObjectURL(new Blob([content], {type: mediaType}));
  Object.assign(document.createElement('a'), {href: lastUrl, download: name}).click();
};
