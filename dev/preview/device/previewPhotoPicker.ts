import type { PhotoPicker } from '../../../src/device/photoPicker/photoPicker.types';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const previewPhotoPicker: PhotoPicker = {
  async pickPhoto(_source, maxDimension) {
    const file = await chooseImageFile();
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(
      1,
      maxDimension / Math.max(image.width, image.height),
    );
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(image.width * scale);
    canvas.height = Math.round(image.height * scale);
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.8).replace(/^data:.*?,/, '');
  },
};
