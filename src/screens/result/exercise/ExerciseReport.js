import { Callout } from '../../../components/Callout';
import { Section } from '../../../components/Section';
import { gradeAnswers, summarizeByClass } from '../../../modules/exercise/grading';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { ClassResults } from './ClassResults';
import { MissedQuestion } from './MissedQuestion';
import { ReadingList } from './ReadingList';

/** The body of an exercise's result. `attempt` may hold question, agent or recommendation ids that are unknown. */
export function ExerciseReport({ attempt }) {
  const { t } = useLocalization();
  const answers = gradeAnswers(attempt.agentIdByQuestionId);
  const missedAnswers = answers.filter(({ isCorrect }) => !isCorrect);
  const hasUnknownQuestions = answers.length < Object.keys(attempt.agentIdByQuestionId ?? {}).length;

  return (
    <>
      {answers.length > 0 && (
        <Section title={t('exercise.report.byClass')}>
          <ClassResults classResults={summarizeByClass(answers)} />
        </Section>
      )}
      {hasUnknownQuestions && <Callout message={t('exercise.report.unknownQuestions')} />}
      <ReadingList recommendationIds={attempt.recommendations} />
      {missedAnswers.length > 0 && (
        <Section title={t('exercise.report.missed')}>
          {missedAnswers.map(({ question, agentId }) => (
            <MissedQuestion key={question.id} question={question} agentId={agentId} />
          ))}
        </Section>
      )}
    </>
  );
}
