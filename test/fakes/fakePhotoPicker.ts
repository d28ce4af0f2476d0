import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../../src/services/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  nextResult: PhotoPickResult;
  requestedSources: PhotoSource[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const photoPicker: FakePhotoPicker = {
    nextResult: { status: 'picked', uri: 'file:///cache/picked.jpg' },
    requestedSources: [],
    async pickPhoto(source) {
      photoPicker.requestedSources.push(source);
      return photoPicker.nextResult;
    },
  };
  return photoPicker;
}
