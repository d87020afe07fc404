import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

export const reloadApp = () => (Platform.OS === 'web' ? location.reload() : reloadAppAsync());
