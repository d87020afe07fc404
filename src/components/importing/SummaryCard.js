import { View } from 'react-native';
import { AppText, Card, CardHeading, MenuRow, Notice } from '../base/index.js';
import { ImportCounts } from './ImportCounts.js';

/** What a file would bring, and any doubt about it. `onReply` gets the `{columns, answerFormat?}` that settle it. */
export function SummaryCard({ name, report: { counts, doubt, replies, notes }, onReply }) {
  return (
    <Card>
      <CardHeading title={name} />
      <ImportCounts counts={counts} />
      {counts.repeats > 0 && (
        <AppText variant="caption">A repeat is in your bank already, or earlier in the file.</AppText>
      )}
      <Notice tone="warning" text={doubt}>
        <View>
          {replies.map(({ choices, ...reply }, place) => (
            <MenuRow key={place} icon="arrow-right" {...reply} onPress={() => onReply(choices)} />
          ))}
        </View>
      </Notice>
      <Notice tone="info" text={notes.join('\n')} />
    </Card>
  );
}
