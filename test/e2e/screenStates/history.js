import { questions } from '../../../src/modules/catalog/catalog';
import { buildExerciseAttempt, buildPracticeAttempt, buildWithdrawalAttempt } from '../../support/storedAttempts';
import { failStorageMethod } from '../../support/storageFailures';

const HOUR_DURATION_MS = 60 * 60 * 1000;

function getTimeHoursAgo(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_DURATION_MS).toISOString();
}

function buildAssessment(score, scenarioId) {
  return buildPracticeAttempt({
    mode: 'assessment',
    scenarioId,
    score,
    outcome: score < 80 ? 'notExtinguished' : 'extinguished',
  });
}

function buildMixedHistory() {
  const answers = questions.slice(0, 10).map(({ id, correct }) => [id, correct[0]]);
  const attempts = [
    buildAssessment(91, 'officeSmall1'),
    buildPracticeAttempt({ mode: 'free', scenarioId: 'kitchenSmall1', outcome: 'escalated', score: 30 }),
    buildPracticeAttempt({ scenarioId: 'garageSmall1' }),
    buildWithdrawalAttempt({ scenarioId: 'electricalBlockedExit' }),
    buildExerciseAttempt({ agentIdByQuestionId: Object.fromEntries(answers) }),
    buildPracticeAttempt({ scenarioId: 'shopSpreading', outcome: 'criticalError', score: 20 }),
    buildPracticeAttempt({ mode: 'timed', scenarioId: 'warehouseSmall1', outcome: 'reignited', score: 55 }),
    ...[61, 88, 100, 86, 72, 81, 66, 70, 20, 58, 48].map((score) => buildAssessment(score, 'garageSmall2')),
  ];
  return attempts.map((attempt, index) => ({
    ...attempt,
    id: `attempt-${index}`,
    startedAt: getTimeHoursAgo(index * 9),
  }));
}

async function openHistory(app, attempts) {
  await app.open({ attempts });
  await app.tapControl(app.t('common.tabs.History'), 'tab');
}

async function openClearDialog(app) {
  await openHistory(app, [buildPracticeAttempt()]);
  await app.tapControl(app.t('history.clear.open'));
  await app.getControl(app.t('history.clear.confirm')).waitFor();
}

export const historyStates = {
  async empty(app) {
    await openHistory(app, []);
    await app.getControl(app.t('history.empty.action')).waitFor();
  },

  async firstSession(app) {
    await openHistory(app, [buildPracticeAttempt({ startedAt: getTimeHoursAgo(0) })]);
    await app.getControl(app.t('history.clear.open')).waitFor();
  },

  async list(app) {
    await openHistory(app, buildMixedHistory());
    await app.getControl(app.t('history.clear.open')).waitFor();
  },

  async emptyFilter(app) {
    await openHistory(app, [buildPracticeAttempt()]);
    await app.tapControl(app.t('common.modes.free'), 'radio');
    await app.getControl(app.t('history.emptyFilter.showAll')).waitFor();
  },

  clearDialog: openClearDialog,

  async clearFailed(app) {
    await openClearDialog(app);
    await failStorageMethod(app.page, 'removeItem');
    await app.tapControl(app.t('history.clear.confirm'));
    await app.page.getByText(app.t('history.clear.failed')).waitFor();
  },
};
