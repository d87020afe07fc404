import { useMutation } from '@tanstack/react-query';
import { askForPhotos, choosePhoto, openPhotoSettings } from '../services/device/photos.js';
import { formDataOf } from '../services/device/uploads.js';
import { mediaService } from '../services/mediaService.js';
import { useAsk } from './useOverlays.js';
import { useService } from './useServices.js';

const DENIED = {
  icon: 'image-off-outline',
  title: 'Tallyho cannot open your photos',
  message: 'To add a picture to a question, allow access to your photos in Settings. Only the one you choose is used.',
  confirm: 'Open Settings',
  cancel: 'Not now',
};

/** A mutation that has the user choose a photo, and uploads it. It gives `{imageKey, imageUrl}`, or null for none. */
export function useAttachPicture() {
  const media = useService(mediaService);
  const ask = useAsk();
  return useMutation({
    meta: { refresh: false },
    async mutationFn() {
      if (!(await askForPhotos())) {
        if (await ask(DENIED)) await openPhotoSettings();
        return null;
      }
      const photo = await choosePhoto();
      return photo && media.upload(await formDataOf(photo.uri, photo));
    },
  });
}
