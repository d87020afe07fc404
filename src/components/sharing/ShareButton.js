import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttempt, useToast } from '../../hooks/useOverlays.js';
import { Button } from '../base/index.js';

/** `post` is from `usePost`, and `page` from `usePublicPage`. */
export function ShareButton({ post, page }) {
  const attempt = useAttempt();
  const toast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function share() {
    setIsSharing(true);
    const text = `${post.words.getState().description.trim()}\n\nFull results: ${page.url}`.trim();
    // Side by side, since a browser opens its share sheet only for a few seconds after a tap.
    const [copied, handOver] = await Promise.all([page.copyAndPublish(text), post.prepare()]);
    const news = [!page.published && 'Results published.', copied && 'Description copied: paste it with the picture.'];
    if (news.some(Boolean)) toast(news.filter(Boolean).join(' '));
    await handOver(text);
  }

  return (
    <Button
      variant="accent"
      icon="share-variant"
      title="Share"
      busy={page.busy || isSharing}
      onPress={() => attempt(share).then(() => setIsSharing(false))}
      style={styles.share}
    />
  );
}

const styles = StyleSheet.create({
  share: { minHeight: 54 },
});
