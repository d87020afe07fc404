import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { useAttachPicture } from './useAttachPicture.js';
import { OverlayContext } from './useOverlays.js';

jest.mock('expo-image-picker');
jest.mock('./useServices.js');

test('photos are asked for only on attaching, and a denial is explained and offers settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const ask = jest.fn(async () => true);
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <OverlayContext value={{ ask }}>{children}</OverlayContext>
    </QueryClientProvider>
  );
  const { result } = renderHook(useAttachPicture, { wrapper });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  act(() => result.current.mutate());
  await waitFor(() => expect(result.current.data).toBeNull());
  expect(ask).toHaveBeenCalledWith(expect.objectContaining({ title: 'Tallyho cannot open your photos' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
