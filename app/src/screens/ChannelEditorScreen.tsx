import {
  category,
  type Course,
  courseFields,
  courseRoutes,
  type CourseSettings,
  namesMatch,
} from '@vlm/contract/courses';
import { type ReactElement, useState } from 'react';
import { LanguageField } from '../components/LanguageField';
import {
  Button,
  Card,
  ChoiceGroup,
  Dialog,
  Field,
  Input,
  Locked,
  Notice,
  QueryStatus,
  Screen,
  SwitchRow,
  Text,
} from '../components/ui';
import { channelText as text } from '../constants/channel';
import { commonText } from '../constants/common';
import { categoryNames, courseText } from '../constants/courses';
import { useSession } from '../contexts/session';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { useLeaveGuard, useSchemaForm } from '../hooks/forms';
import { showSnack } from '../lib/feedback';
import type { ScreenProps } from '../navigation/routes';
import { loseCourse } from '../services/liveUpdates';

const categories = category.options.map((value) => ({ value, label: categoryNames[value] }));
const refresh = [courseRoutes.list, courseRoutes.get];

function Deletion({ course }: { course: Course }): ReactElement {
  const [typed, setTyped] = useState<string>();
  const remove = useRouteMutation(courseRoutes.remove, {
    quiet: true,
    onSuccess() {
      loseCourse(course.id);
      showSnack(text.removed);
    },
  });
  const close = (): void => setTyped(undefined);
  return (
    <Card>
      <Text variant="small" color="subtle">
        {text.removeHint}
      </Text>
      <Button kind="danger" icon="trash-outline" label={text.remove} onPress={() => setTyped('')} />
      <Dialog
        visible={typed !== undefined}
        title={text.removeTitle(course.name)}
        onClose={close}
        actions={
          <>
            <Button kind="secondary" label={commonText.cancel} onPress={close} />
            <Button
              kind="danger"
              label={text.removeNow}
              disabled={!namesMatch(typed ?? '', course.name)}
              loading={remove.isPending}
              onPress={() => remove.mutate({ params: { id: course.id }, query: { confirm: typed } })}
            />
          </>
        }
      >
        <Input
          label={text.typeName}
          hint={course.name}
          value={typed ?? ''}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Notice tone="danger" text={remove.error?.message} />
      </Dialog>
    </Card>
  );
}

function ChannelForm({
  course,
  navigation,
}: { course?: Course } & Pick<ScreenProps<'ChannelEditor'>, 'navigation'>): ReactElement {
  const { name = '', description = '', language = 'en' } = course ?? {};
  const form = useSchemaForm(courseFields, {
    name,
    description,
    language,
    category: course?.category ?? 'other',
  });
  const {
    control,
    watch,
    setValue,
    formState: { isDirty, dirtyFields },
  } = form;
  const [switched, setSwitched] = useState<Partial<CourseSettings>>({});
  const leave = useLeaveGuard(isDirty || Object.keys(switched).length > 0);

  const create = useRouteMutation(courseRoutes.create, {
    refresh,
    onSuccess: ({ id }) => leave(() => navigation.replace('CourseHome', { courseId: id })),
  });
  const update = useRouteMutation(courseRoutes.update, {
    refresh,
    onSuccess() {
      showSnack(text.saved);
      leave(navigation.goBack);
    },
  });
  const save = form.handleSubmit((fields) => {
    if (!course) return create.mutate({ body: fields });
    // Only what was edited is sent, so that a colleague's change to the rest survives.
    const edited = Object.fromEntries(Object.entries(fields).filter(([field]) => field in dirtyFields));
    update.mutate({ params: { id: course.id }, body: { ...edited, settings: switched } });
  });

  const switches = (labels: Record<string, { label: string; hint?: string }>): ReactElement[] =>
    Object.entries(labels).map(([setting, words]) => (
      <SwitchRow
        key={setting}
        {...words}
        value={!!{ ...course?.settings, ...switched }[setting]}
        onChange={(value) => setSwitched({ ...switched, [setting]: value })}
      />
    ));

  return (
    <Screen
      modal
      scroll
      title={course ? courseText.editChannel : courseText.newCourse}
      home={{ courseId: course?.id, tab: 'Videos' }}
      actions={
        <Button
          compact
          label={course ? commonText.save : text.create}
          loading={create.isPending || update.isPending}
          onPress={save}
        />
      }
    >
      <Card title={text.details}>
        <Field control={control} name="name" label={text.name} />
        <Field control={control} name="description" label={text.description} multiline />
        <LanguageField
          label={text.language}
          hint={text.languageHint}
          value={watch('language')}
          onChange={(tag) => setValue('language', tag, { shouldDirty: true })}
        />
        <ChoiceGroup
          chips
          label={text.category}
          options={categories}
          value={watch('category')}
          onChange={(value) => setValue('category', value, { shouldDirty: true })}
        />
      </Card>
      {course && (
        <>
          <Card title={text.general}>{switches(text.generalSwitches)}</Card>
          <Card title={text.features}>
            <Text variant="small" color="muted">
              {text.featuresHint}
            </Text>
            {switches(text.featureSwitches)}
          </Card>
          <Deletion course={course} />
        </>
      )}
    </Screen>
  );
}

export function ChannelEditorScreen({ navigation, route }: ScreenProps<'ChannelEditor'>): ReactElement {
  const courseId = route.params?.courseId;
  const query = useCourse(courseId);
  const { role } = useSession().user;
  if (courseId ? query.data?.myRole === 'instructor' : role !== 'student')
    return <ChannelForm course={query.data} navigation={navigation} />;
  return (
    <Screen modal title={courseText.editChannel}>
      {query.data || !courseId ? <Locked reason={text.notAllowed} /> : <QueryStatus query={query} />}
    </Screen>
  );
}
