import { codesIn } from './decode-codes.web';
import type { PickedImage } from './pick-image';

async function readCodes(file: File): Promise<string[] | null> {
  const picture = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  const isPicture = await picture.decode().then(
    () => true,
    () => false,
  );
  URL.revokeObjectURL(picture.src);
  return isPicture ? codesIn(picture, picture.width, picture.height) : null;
}

// Safari may drop an input that nothing holds while its picker is open.
let input: HTMLInputElement | undefined;

/** Never settles when no picture is chosen, since older browsers do not say. */
export function pickImage(): Promise<PickedImage | undefined> {
  return new Promise((resolve) => {
    input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => {
      const file = input?.files?.[0];
      resolve(file && { bytes: file.size, readCodes: () => readCodes(file) });
    };
    input.click();
  });
}
