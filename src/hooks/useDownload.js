import { MINUTE } from '@tallyho/rules/time';
import { useMutation } from '@tanstack/react-query';
import { saveFile } from '../services/device/files.js';
import { useServices } from './useServices.js';

const WHOLE_FILE = {
  timeout: 10 * MINUTE,
  read(response) {
    if (response.headers.get('content-type')?.includes('html')) throw new Error("A Wi-Fi's login page is not the file");
    return response.arrayBuffer();
  },
};

/** A mutation that takes `{path, name, mimeType}`, fetches that file from the API and hands it to the user. */
export function useDownload() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async ({ path, ...file }) => saveFile(await api.get(path, WHOLE_FILE), file),
    meta: { refresh: false },
  });
}
