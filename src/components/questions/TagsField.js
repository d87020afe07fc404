import { tidy } from '@tallyho/rules/text';
import { Chip, Row, Stack, TextField } from '../base/index.js';
import { Suggestions } from './Suggestions.js';

/** A form's tags, with any that were typed and not yet entered. */
export const tagsOf = ({ tags, typedTag }) => [...new Set([...tags, ...typedTag.split(',').map(tidy)])].filter(Boolean);

/** For a form with the values `tags` and `typedTag`. */
export function TagsField({ form }) {
  const { value: tags, error, onChange } = form.field('tags');
  const typed = form.field('typedTag');

  function enter(entered) {
    onChange(entered);
    typed.onChange('');
  }

  return (
    <Stack gap={6}>
      <TextField
        {...typed}
        label="Tags"
        error={error}
        placeholder="Add a tag"
        autoCapitalize="none"
        blurOnSubmit={false}
        onSubmit={() => enter(tagsOf(form.values))}
      />
      {tags.length > 0 && (
        <Row wrap gap={6}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              selected
              icon="close"
              text={tag}
              label={`Remove tag ${tag}`}
              onPress={() => onChange(tags.filter((other) => other !== tag))}
            />
          ))}
        </Row>
      )}
      <Suggestions facet="tags" icon="plus" typed={typed.value} except={tags} onPick={(tag) => enter([...tags, tag])} />
    </Stack>
  );
}
