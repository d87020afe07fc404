import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout.js';
import { usePost } from '../../hooks/usePost.js';
import { usePublicPage } from '../../hooks/usePublicPage.js';
import { Notice, PageFrame, QueryState, Stack } from '../base/index.js';
import { SyncBanner } from '../sync/SyncBanner.js';
import { AfterNightCard } from './AfterNightCard.js';
import { DescriptionCard } from './DescriptionCard.js';
import { GraphicPreview } from './GraphicPreview.js';
import { GraphicToCapture } from './GraphicToCapture.js';
import { PublicPageCard } from './PublicPageCard.js';
import { QuestionStatsCard } from './QuestionStatsCard.js';
import { ShareButton } from './ShareButton.js';

/** The Share screen for one version of a night's results, which `query` has loaded. */
export function SharePage({ title, query }) {
  const { isWide, hasLargeText } = useLayout();
  const results = query.data;
  const post = usePost(results);
  const isOutdated = useStore(post.words, (words) => words.edited && words.isOutdated);
  const page = usePublicPage('events', results.event, results.url);
  const shareButton = <ShareButton post={post} page={page} />;
  return (
    <PageFrame
      title={title}
      badge={page.published ? 'Published' : hasLargeText ? 'Private' : 'Private until shared'}
      footer={!isWide && shareButton}
    >
      <SyncBanner eventId={results.event.id} />
      <Notice tone="warning" text={isOutdated && 'The results have changed since you wrote the description.'} />
      <QueryState query={query}>
        {() => (
          <View style={[styles.parts, isWide && styles.sideBySide]}>
            <Stack fill={isWide}>
              <GraphicPreview results={results} format={post.format} onFormat={post.setFormat} />
              {post.toCapture.map((wanted) => (
                <GraphicToCapture key={wanted.format} results={results} {...wanted} />
              ))}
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
});
