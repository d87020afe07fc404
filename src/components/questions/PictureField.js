import { Button, Field, Row } from '../base/index.js';

export function PictureField({ form }) {
  const { attachPicture, values } = form;

  function show({ imageKey, imageUrl }) {
    form.set('imageKey', imageKey);
    form.set('imageUrl', imageUrl);
  }

  const choose = () => attachPicture.mutate(undefined, { onSuccess: (picture) => picture && show(picture) });
  const remove = () => show({ imageKey: null, imageUrl: null });

  return (
    <Field error={attachPicture.error?.message}>
      <Row wrap gap={6}>
        <Button
          fill
          variant="quiet"
          icon="image-outline"
          title={values.imageKey ? 'Change picture' : 'Add a picture'}
          busy={attachPicture.isPending}
          onPress={choose}
        />
        {values.imageKey && <Button variant="warning" title="Remove" label="Remove picture" onPress={remove} />}
      </Row>
    </Field>
  );
}
