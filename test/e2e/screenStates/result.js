import {
  aimAndSqueeze,
  answerFirstDecisions,
  beginPractice,
  startRun,
  sweepUntilEnd,
  tapAnswers,
} from '../../support/previewPractice';
import { buildPracticeAttempt } from '../../support/storedAttempts';
import { failStorageMethod } from '../../support/storageFailures';

const SCORE_ANIMATION_MS = 900;

async function waitForOutcome(app, titleKey) {
  await app.getControl(app.t(titleKey), 'heading').waitFor();
  await app.page.waitForTimeout(SCORE_ANIMATION_MS);
}

async function withdrawFrom(app, scenarioId) {
  await beginPractice(app, { mode: 'free', scenarioId });
  await answerFirstDecisions(app, 'free');
  await tapAnswers(app, ['practice.getOut']);
  await waitForOutcome(app, 'common.outcomes.withdrewCorrectly');
}

async function openAttemptDetail(app, attempt) {
  await app.open({ attempts: [attempt] });
  await app.tapControl(app.t('common.tabs.History'), 'tab');
  await app.tapControl(new RegExp(app.t('history.row.score', { score: attempt.score })));
  await waitForOutcome(app, 'result.detailTitle');
}

export const resultStates = {
  async extinguished(app) {
    await app.open();
    await startRun(app, { mode: 'assessment', scenarioId: 'officeSmall1', modelId: 'abc10lb' });
    await sweepUntilEnd(app);
    await waitForOutcome(app, 'common.outcomes.extinguished');
  },

  async notExtinguished(app) {
    await app.open();
    await startRun(app, { mode: 'assessment', scenarioId: 'kitchenSmall2', modelId: 'carbonDioxide10lb' });
    await sweepUntilEnd(app);
    await waitForOutcome(app, 'common.outcomes.notExtinguished');
  },

  async escalated(app) {
    await app.open();
    await startRun(app, { mode: 'free', scenarioId: 'garageSmall1', modelId: 'water9l' });
    await aimAndSqueeze(app);
    await app.page.getByTestId('reticle').waitFor({ state: 'detached' });
    await app.dispatchTouch('touchEnd', []);
    await waitForOutcome(app, 'common.outcomes.escalated');
  },

  async withdrewCorrectly(app) {
    await app.open();
    await withdrawFrom(app, 'electricalBlockedExit');
  },

  async criticalError(app) {
    await app.open();
    await beginPractice(app, { mode: 'guided', scenarioId: 'shopSpreading' });
    await answerFirstDecisions(app, 'guided');
    await tapAnswers(app, ['practice.decisions.response.intervene']);
    await waitForOutcome(app, 'common.outcomes.criticalError');
  },

  async saveFailed(app) {
    await app.open();
    await failStorageMethod(app.page, 'setItem');
    await withdrawFrom(app, 'officeSmall1');
  },

  async detailPassed(app) {
    const recommendations = ['backAway', 'watchForReignition', 'recharge'];
    await openAttemptDetail(app, buildPracticeAttempt({ mode: 'assessment', isScenarioRandom: true, recommendations }));
  },

  async detailScoreLimited(app) {
    await openAttemptDetail(
      app,
      buildPracticeAttempt({
        mode: 'assessment',
        scenarioId: 'shopSmall1',
        modelId: 'dryPowder30lb',
        score: 79,
        scoreBreakdown: { decisions: 30, agentChoice: 25, technique: 10, outcome: 20 },
        factors: { compat: 1, aim: 0.45, coverage: 0.9, timeSec: 18.6, chargeLeft: 0.07 },
        recommendations: ['aimAtBase'],
      }),
    );
  },

  async detailUnknownIds(app) {
    const unknownIds = {
      scenarioId: 'warehouseSmall1',
      modelId: 'cleanAgent5lb',
      outcome: 'contained',
      endReason: 'sprinkler',
    };
    await openAttemptDetail(app, buildPracticeAttempt(unknownIds));
  },
};
