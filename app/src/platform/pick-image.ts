import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PickedImage {
  bytes: number;
  /** The text of each code in it, or null if it is not a picture that can be read. */
  readCodes: () => Promise<string[] | null>;
}

/** The system's picker hands over one picture, and so needs no permission. Undefined when none is chosen. */
export async function pickImage(): Promise<PickedImage | undefined> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return (
    picked && {
      bytes: picked.fileSize ?? 0,
      readCodes: () =>
        BarcodeScanning.scan(picked.uri).then(
          (codes) => codes.flatMap(({ value }) => value ?? []),
          () => null,
        ),
    }
  );
}
