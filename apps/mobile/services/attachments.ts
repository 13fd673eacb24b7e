import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { asAttachment, type Attachment, type PickedFile } from './pickedFile';

export type { Attachment };
export type AttachmentSource = 'camera' | 'gallery' | 'file';

const PHOTO: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.6,
  // Turns an iPhone's HEIC into JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function pickFile(
  source: AttachmentSource,
  types: string[],
): Promise<PickedFile | undefined> {
  if (source === 'file') return (await getDocumentAsync({ type: types })).assets?.[0];
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const photo = (await launch(PHOTO)).assets?.[0];
  if (!photo) return undefined;
  // Android saves all but a PNG as JPEG, and still reports the original's type, such as HEIC.
  const isRecoded = Platform.OS === 'android' && photo.mimeType !== 'image/png';
  const mimeType = isRecoded ? 'image/jpeg' : photo.mimeType;
  return { ...photo, mimeType, name: photo.fileName ?? 'photo.jpg' };
}

export const attachments = {
  /**
   * Null if the user backs out. `camera` needs the camera permission; the system pickers need none.
   * `types` only narrows the file picker, so check the result's type and size.
   */
  async pick(
    source: AttachmentSource,
    types: readonly string[] = ['image/jpeg', 'image/png', 'application/pdf'],
  ): Promise<Attachment | null> {
    const file = await pickFile(source, [...types]);
    return file ? asAttachment(file) : null;
  },
};
