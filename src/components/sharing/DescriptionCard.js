import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout.js';
import { Button, Card, MenuRow, Notice, TextField } from '../base/index.js';

export function DescriptionCard({ post, draftDate }) {
  const { isPhone } = useLayout();
  const { description, edited, problem } = useStore(post.words);
  return (
    <Card>
      <TextField
        multiline
        label="Description"
        hint="Sharing copies this, with the public link, for you to paste."
        value={description}
        error={problem}
        onChange={post.setDescription}
        inputStyle={{ minHeight: isPhone ? 280 : 200 }}
      />
      {draftDate && !description.includes(draftDate) && (
        <MenuRow
          icon="calendar-plus"
          label="Add your draft's date"
          hint={draftDate}
          onPress={() => post.setDescription(`${description.trimEnd()}\n\n${draftDate}`)}
        />
      )}
      {edited && (
        <Button
          variant="link"
          icon="restore"
          title="Write it from the results again"
          onPress={() => post.setDescription(null)}
        />
      )}
      <Notice text={post.keepError && `The graphic and description are not saved. ${post.keepError.message}`}>
        <Button variant="danger" icon="refresh" title="Try again" onPress={post.keepAgain} />
      </Notice>
    </Card>
  );
}
