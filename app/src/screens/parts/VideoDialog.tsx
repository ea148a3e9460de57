import { type Video, videoRoutes, videoTitle } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, Field, FormDialog } from '../../components/ui';
import { commonText } from '../../constants/common';
import { videoText as text } from '../../constants/player';
import { useRouteMutation } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';

const schema = z.object({
  title: videoTitle,
  place: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,5}$/, text.positionError),
});

interface Props {
  video: Video;
  /** Its place in the list, from 0. */
  index: number;
  onClose(): void;
}

/** Changes a video's title and its place in the course. */
export function VideoDialog({ video, index, onClose }: Props): ReactElement {
  const form = useSchemaForm(schema, { title: video.title, place: String(index + 1) });
  const update = useRouteMutation(videoRoutes.update, {
    refresh: [videoRoutes.list],
    quiet: true,
    onSuccess: onClose,
  });
  const save = form.handleSubmit(({ title, place }) => {
    const position = Number(place) - 1;
    update.mutate({ params: { id: video.id }, body: { title, ...(position !== index && { position }) } });
  });
  return (
    <FormDialog
      title={text.rename}
      dirty={form.formState.isDirty}
      failure={update.error?.message}
      onClose={onClose}
      actions={<Button label={commonText.save} loading={update.isPending} onPress={save} />}
    >
      <Field control={form.control} name="title" label={text.titleLabel} onSubmitEditing={save} />
      <Field
        control={form.control}
        name="place"
        label={text.positionLabel}
        hint={text.positionHint}
        inputMode="numeric"
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
