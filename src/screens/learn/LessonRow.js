import { useNavigation } from '@react-navigation/native';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { getLesson } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

export function LessonRow({ lessonId }) {
  const { localize } = useLocalization();
  const navigation = useNavigation();
  const lesson = getLesson(lessonId);
  return (
    <ListRow
      leading={<IconBadge name={lesson.iconName} />}
      title={localize(lesson.title)}
      subtitle={localize(lesson.summary)}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}
