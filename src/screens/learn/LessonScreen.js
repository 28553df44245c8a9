import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getLesson } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { BEGINNER_STEPS } from './beginnerPath';
import { LessonSection } from './lesson/LessonSection';
import { PageTitle } from './PageTitle';

export function LessonScreen({ navigation, route }) {
  const { t, localize } = useLocalization();
  const lesson = getLesson(route.params.lessonId);
  const [firstSection, ...laterSections] = lesson.sections;
  const stepIndex = BEGINNER_STEPS.findIndex(({ id }) => id === lesson.id);
  const isBeginnerStep = stepIndex !== -1;
  const nextStep = BEGINNER_STEPS[stepIndex + 1];
  const headerTitle = isBeginnerStep
    ? t('learn.lesson.progress', { stepNumber: stepIndex + 1, stepCount: BEGINNER_STEPS.length })
    : t('learn.lesson.title');

  function openNextStep() {
    if (navigation.isFocused()) {
      navigation.replace(nextStep.routeName, nextStep.params);
    }
  }

  return (
    <Screen header={<ScreenHeader title={headerTitle} />}>
      <PageTitle title={localize(lesson.title)} summary={localize(lesson.summary)} />
      <LessonSection section={firstSection} />
      <Deferred>
        {laterSections.map((section, sectionIndex) => (
          <LessonSection key={sectionIndex} section={section} />
        ))}
        {isBeginnerStep && <Button label={t(`learn.lesson.next.${nextStep.id}`)} onPress={openNextStep} />}
      </Deferred>
    </Screen>
  );
}
