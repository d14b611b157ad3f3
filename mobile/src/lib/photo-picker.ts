import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'mimeType' | 'file'>;

/** Compressed for slow uploads, and as JPEG in place of an iPhone's HEIC, which the server can't read. */
const options = (): ImagePicker.ImagePickerOptions => ({
  mediaTypes: 'images',
  quality: 0.7,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
});

/** At most `room` photos, and none if the user backs out. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<PickedPhoto[] | 'denied'> {
  const camera = source === 'camera';
  const { granted } = await (camera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';
  const { assets } = await (camera
    ? ImagePicker.launchCameraAsync(options())
    : ImagePicker.launchImageLibraryAsync({ ...options(), allowsMultipleSelection: true, selectionLimit: room }));
  return assets?.slice(0, room) ?? [];
}
