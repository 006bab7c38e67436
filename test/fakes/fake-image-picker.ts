import type { ImagePicker, PickedImage } from '../../src/services/image-picker';

export class FakeImagePicker implements ImagePicker {
  /** Null simulates a cancelled picker. */
  pickedImage: PickedImage | null = null;

  async pickImage(): Promise<PickedImage | null> {
    return this.pickedImage;
  }
}
