import { useAsk, useAttempt, useToast } from '../../hooks/useOverlays.js';
import { colors } from '../../theme.js';
import { Button, Card, CardHeading, Row } from '../base/index.js';

const UNPUBLISH = {
  title: 'Unpublish this page?',
  message: 'Its link will say "Results not available" until you publish it again.',
  danger: true,
  confirm: 'Unpublish',
};

/** `page` comes from `usePublicPage`, and `shows` says what a visitor would see. */
export function PublicPageCard({ page, shows }) {
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();
  const { published, busy, url } = page;

  async function copyLink() {
    if (!(await page.copyAndPublish(url)))
      throw new Error('The link could not be copied. Select it and copy it by hand.');
    toast(published ? 'Link copied' : 'Published, and the link is copied');
  }
  const unpublish = async () => (await ask(UNPUBLISH)) && attempt(page.unpublish, 'Unpublished');

  return (
    <Card>
      <CardHeading
        icon={published ? 'earth' : 'lock-outline'}
        color={published ? colors.primary : colors.textSecondary}
        title={published ? 'Public page' : 'Not published'}
        caption={published ? url : `Copying the link publishes a page with ${shows}.`}
      />
      <Row wrap>
        <Button fill icon="link-variant" title="Copy public link" disabled={busy} onPress={() => attempt(copyLink)} />
        {published ? (
          <>
            <Button fill variant="quiet" icon="open-in-new" title="Open page" onPress={() => attempt(page.open)} />
            <Button fill variant="warning" title="Unpublish" disabled={busy} onPress={unpublish} />
          </>
        ) : (
          <Button
            fill
            variant="quiet"
            title="Publish"
            disabled={busy}
            onPress={() => attempt(page.publish, 'Published')}
          />
        )}
      </Row>
    </Card>
  );
}
