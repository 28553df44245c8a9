import { Deferred } from '../../components/Deferred';
import { findModel, findScenario } from '../../modules/catalog/catalog';
import { getStartDelaySec } from './debrief';
import { DebriefCharts } from './DebriefCharts';
import { DecisionList } from './DecisionList';
import { ExerciseReport } from './exercise/ExerciseReport';
import { ExplanationCard } from './ExplanationCard';
import { FactorGrid } from './FactorGrid';
import { RecommendationList } from './RecommendationList';
import { ScoreBreakdown } from './ScoreBreakdown';

/** The sections that Result and attempt detail share. A section is left out where `attempt` has no data for it. */
export function AttemptReport({ attempt, debriefTrace = null, explanationAction = null }) {
  if (attempt.type === 'exercise') {
    return <ExerciseReport attempt={attempt} />;
  }
  const scenario = findScenario(attempt.scenarioId);
  const agentId = findModel(attempt.modelId)?.agentId;
  const hasDebrief = debriefTrace?.length > 0;
  return (
    <>
      <ExplanationCard attempt={attempt} scenario={scenario} agentId={agentId} action={explanationAction} />
      {attempt.scoreBreakdown && <ScoreBreakdown attempt={attempt} />}
      <Deferred>
        {hasDebrief && <DebriefCharts debriefTrace={debriefTrace} startIntensity={scenario.startIntensity} />}
        {attempt.factors && (
          <FactorGrid factors={attempt.factors} startDelaySec={hasDebrief ? getStartDelaySec(debriefTrace) : null} />
        )}
        <RecommendationList
          recommendationIds={attempt.recommendations}
          classCode={scenario?.classCode}
          agentId={agentId}
        />
        {attempt.decisions && <DecisionList attempt={attempt} />}
      </Deferred>
    </>
  );
}
