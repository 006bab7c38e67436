import { ImageDecodeError } from '../../../src/services/image-codec';
import type { ImagePicker } from '../../../src/services/image-picker';
import type { BrowserFileSystem } from './file-system';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export function createImagePicker(fileSystem: BrowserFileSystem): ImagePicker {
  return {
    async pickImage() {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      const bitmap = await createImageBitmap(file).catch(cause => {
        throw new ImageDecodeError(`cannot decode ${file.name}`, { cause });
      });
      const { width, height } = bitmap;
      bitmap.close();
      return {
        width,
        height,
        path: await fileSystem.writeTemporaryFile(
          file,
          file.type.replace('image/', ''),
        ),
      };
    },
  };
}
