import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useAttempt, useToast } from '../../hooks/useOverlays.js';
import { usePost } from '../../hooks/usePost.js';
import { usePublicPage } from '../../hooks/usePublicPage.js';
import { Button, PageFrame, QueryState, Stack } from '../base/index.js';
import { AfterNightCard } from './AfterNightCard.js';
import { DescriptionCard } from './DescriptionCard.js';
import { GraphicPreview } from './GraphicPreview.js';
import { PublicPageCard } from './PublicPageCard.js';
import { QuestionStatsCard } from './QuestionStatsCard.js';

function ShareButton({ post, page }) {
  const attempt = useAttempt();
  const toast = useToast();

  async function share() {
    const text = `${post.description.trim()}\n\nFull results: ${page.url}`.trim();
    const copied = await page.copyAndPublish(text);
    const news = [!page.published && 'Results published.', copied && 'Description copied: paste it with the picture.'];
    if (news.some(Boolean)) toast(news.filter(Boolean).join(' '));
    await post.share.mutateAsync(text);
  }

  return (
    <Button
      variant="accent"
      icon="share-variant"
      title="Share"
      disabled={!post.graphic}
      busy={page.busy || post.share.isPending}
      onPress={() => attempt(share)}
      style={styles.share}
    />
  );
}

/** The Share screen for one version of a night's results, which `query` has loaded. */
export function SharePage({ title, query }) {
  const { isWide } = useLayout();
  const results = query.data;
  const post = usePost(results);
  const page = usePublicPage('events', results.event, results.url);
  const shareButton = <ShareButton post={post} page={page} />;
  return (
    <PageFrame
      title={title}
      badge={page.published ? 'Published' : 'Private until shared'}
      footer={!isWide && shareButton}
    >
      <QueryState query={query}>
        {() => (
          <View style={[styles.parts, isWide && styles.sideBySide]}>
            <Stack fill={isWide}>
              <GraphicPreview results={results} post={post} />
            </Stack>
            <Stack fill={isWide}>
              <DescriptionCard post={post} draftDate={results.draftDate} />
              {isWide && shareButton}
              <PublicPageCard page={page} shows="team names and scores" />
              <AfterNightCard results={results} />
              <QuestionStatsCard eventId={results.event.id} />
            </Stack>
          </View>
        )}
      </QueryState>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 10 },
  sideBySide: { flexDirection: 'row', gap: 16 },
  share: { minHeight: 54 },
});
