const LESSON_IDS = ['whenToGetOut', 'fireClasses', 'pass'];

/** The "Start here" steps, in order: three lessons, then a Guided run. */
export const BEGINNER_STEPS = [
  ...LESSON_IDS.map((lessonId) => ({ id: lessonId, routeName: 'Lesson', params: { lessonId } })),
  { id: 'guidedRun', routeName: 'PracticeSetup', params: { mode: 'guided', classCode: 'A' } },
];
