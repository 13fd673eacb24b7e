import type * as Native from './pickedFile';

export const asAttachment: typeof Native.asAttachment = ({ uri, name, file }) => {
  if (!file) throw new Error('The browser gave no file');
  return { name, type: file.type, sizeBytes: file.size, uri, part: file };
};
