import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Button, Notice } from '../../components/ui';
import { outboxText as text } from '../../constants/discussion';
import { useOutbox } from '../../hooks/outbox';

interface Props {
  /** Without one, the drafts of every course count. */
  courseId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Leads to refused drafts, whose own screen may be gone: a removed thread, a chat switched off, a lost course. */
export function UnsentNotice({ courseId, style }: Props): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useOutbox().filter(
    (write) => write.refusal && write.courseId === (courseId ?? write.courseId),
  );
  if (drafts.length === 0) return null;
  return (
    <View style={style}>
      <Notice
        tone="warning"
        text={text.refused(drafts.length)}
        action={
          <Button compact kind="text" label={text.review} onPress={() => navigation.navigate('Unsent')} />
        }
      />
    </View>
  );
}
