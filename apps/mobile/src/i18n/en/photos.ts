import { MAX_PHOTO_COUNT } from '@dockleaf/core/reaction/reaction';
import { formatCount } from '@dockleaf/core/text/count-format';

export const photosMessages = {
  title: 'Photos',
  hint: 'A rash often fades before an appointment. Photos are kept on this phone, with no location data.',
  limitReached: 'Remove a photo to add another.',
  takePhoto: 'Take photo',
  choosePhotos: 'Choose photos',
  adding: 'Adding photos',
  stopAdding: 'Stop adding photos',
  previous: 'Previous photo',
  next: 'Next photo',
  formatUsage: (count: number) => `${count} of ${MAX_PHOTO_COUNT}`,
  formatPosition: (index: number, count: number) => `Photo ${index + 1} of ${count}`,
  formatRemove: (index: number) => `Remove photo ${index + 1}`,
  removeDialog: {
    title: 'Remove this photo?',
    message: 'If you took it in Dockleaf, your photo library has no copy of it.',
    confirmLabel: 'Remove',
  },
  permissionDenied: {
    title: 'Camera access is off',
    message: 'Allow it in your phone’s settings, or choose a photo you already have.',
  },
  openSettingsErrors: {
    unexpected: 'Settings didn’t open. Look for Dockleaf in your phone’s Settings app.',
  },
  pickerErrors: {
    camera_unavailable: 'The camera didn’t work. Try again, or choose a photo you already have.',
    library_unavailable: 'Your photos couldn’t be opened. Try again, or take a new photo.',
  },
  formatStoreError: (failedCount: number) =>
    `${formatCount(failedCount, 'photo')} couldn’t be added. Check that your phone has free storage, or try a different photo.`,
  missing: {
    label: 'Missing',
    title: 'This photo is missing',
    message: 'Its file is no longer on this phone. The rest of the entry hasn’t changed.',
  },
  unreadable: {
    label: 'Error',
    title: 'This photo didn’t open',
    message: 'Its file may be damaged. The rest of the entry hasn’t changed.',
  },
};
