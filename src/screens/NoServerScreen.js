import { StyleSheet } from 'react-native';
import { Backdrop, EmptyState } from '../components/base/index.js';

/** All that a phone app can show if it was built with no server's address. */
export default function NoServerScreen() {
  return (
    <Backdrop style={styles.page}>
      <EmptyState
        icon="server-off"
        title="This app has no server to talk to"
        message="Set EXPO_PUBLIC_API_URL to the address of your Tallyho server, then start or build the app again."
      />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', padding: 20 },
});
