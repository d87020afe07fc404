import { useServices } from './useServices.js';

/** The address of a picture, which may be a path on the server or already a file on this device. */
export function usePictureUri(imageUrl) {
  const { api } = useServices();
  return imageUrl.startsWith('/') ? api.urlOf(imageUrl) : imageUrl;
}
