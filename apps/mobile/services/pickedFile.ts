import { File } from 'expo-file-system';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  /** Only in a browser. */
  file?: Blob;
}

export interface Attachment {
  name: string;
  type: string;
  sizeBytes: number;
  /** For a preview. */
  uri: string;
  /** `form.append('licence', attachment.part)` */
  part: Blob;
}

export function asAttachment({ uri, name, mimeType }: PickedFile): Attachment {
  // Measured on disk, since the picker may report a photo's size from before it was compressed.
  const file = new File(uri);
  const type = mimeType ?? file.type;
  // React Native's FormData streams a file from this description.
  const part = { uri, name, type } as unknown as Blob;
  return { name, type, sizeBytes: file.size, uri, part };
}
