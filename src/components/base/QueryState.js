import { ActivityIndicator, StyleSheet } from 'react-native';
import { isUnreachable } from '../../services/apiClient.js';
import { colors } from '../../theme.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Notice } from './Notice.js';

export function Loading({ onBackdrop }) {
  const color = onBackdrop ? colors.accent : colors.primary;
  return <ActivityIndicator aria-label="Loading" size="large" color={color} style={styles.loading} />;
}

function LoadFailure({ query: { error, refetch, isFetching }, plain }) {
  const offline = isUnreachable(error);
  const isGone = error.status === 404;
  return (
    <EmptyState
      plain={plain}
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      color={colors.danger}
      title={error.message}
      message={offline ? 'Check your connection.' : isGone && 'It may have been deleted, or belong to another account.'}
    >
      {!isGone && <Button title="Try again" icon="refresh" busy={isFetching} onPress={() => refetch()} />}
    </EmptyState>
  );
}

/**
 * A query's loading, error and offline states around `children(data)`. `plain` is for inside a card or modal, and
 * `quiet` for a screen that says by itself when its data is old.
 */
export function QueryState({ query, plain, quiet, children }) {
  const { data, error } = query;
  if (error && (data === undefined || error.status === 404)) return <LoadFailure query={query} plain={plain} />;
  if (data === undefined) return <Loading onBackdrop={!plain} />;
  const staleBecause =
    error && !quiet && (isUnreachable(error) ? 'Offline · showing what was last loaded' : error.message);
  return (
    <>
      <Notice tone="offline" text={staleBecause} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: 32 },
});
