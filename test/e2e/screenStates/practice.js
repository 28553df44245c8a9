import {
  aimAndSqueeze,
  answerFirstDecisions,
  beginPractice,
  openModelChoice,
  openSetup,
  prepareRun,
  startRun,
  tapAnswers,
  tapModel,
} from '../../support/previewPractice';

const GUIDED_OFFICE = { mode: 'guided', scenarioId: 'officeSmall1', modelId: 'abc10lb' };

/** Returns a state that opens the app with `settings`, runs `drive(app)`, and waits for the text of `expectedKey`. */
function createState(expectedKey, drive, settings) {
  return async (app) => {
    await app.open({ settings });
    await drive(app);
    await app.page.getByText(app.t(expectedKey), { exact: true }).first().waitFor();
  };
}

export const practiceStates = {
  tab: createState('practice.tab.latestScores', (app) => app.tapControl(app.t('common.tabs.Practice'), 'tab')),

  setup: createState('practice.setup.environment', (app) => openSetup(app, 'guided')),

  setupRandom: createState('practice.setup.environment', (app) => openSetup(app, 'assessment')),

  alarm: createState('practice.decisions.alarm.question', (app) =>
    beginPractice(app, { mode: 'assessment', scenarioId: 'garageSpreading' }),
  ),

  alarmSkipped: createState('practice.decisions.alarm.skipped.title', async (app) => {
    await beginPractice(app, { mode: 'guided', scenarioId: 'electricalSmall1' });
    await tapAnswers(app, ['practice.decisions.alarm.skip']);
  }),

  exitBlocked: createState('practice.decisions.exit.checkedTitle', async (app) => {
    await beginPractice(app, { mode: 'guided', scenarioId: 'officeBlockedExit' });
    await tapAnswers(app, ['practice.decisions.alarm.raise', 'common.continue', 'practice.decisions.exit.check']);
  }),

  response: createState('practice.decisions.response.question', async (app) => {
    await beginPractice(app, GUIDED_OFFICE);
    await answerFirstDecisions(app, 'guided');
  }),

  choice: createState('practice.choice.question', (app) =>
    openModelChoice(app, { mode: 'free', scenarioId: 'kitchenSmall1' }),
  ),

  wrongChoice: createState('practice.choice.wrongTitle', async (app) => {
    await openModelChoice(app, { mode: 'guided', scenarioId: 'shopSmall1' });
    await tapModel(app, 'water9l');
  }),

  firstBriefing: createState('practice.briefing.start', (app) => prepareRun(app, GUIDED_OFFICE), {
    hasSeenControls: false,
  }),

  specialistBriefing: createState('practice.briefing.start', (app) =>
    prepareRun(app, { mode: 'guided', scenarioId: 'shopSmall1', modelId: 'dryPowder30lb' }),
  ),

  pull: createState('practice.prompts.pull', (app) => startRun(app, GUIDED_OFFICE)),

  spraying: createState('practice.controls.release', async (app) => {
    await startRun(app, GUIDED_OFFICE);
    await tapAnswers(app, ['practice.controls.pull']);
    const sweep = await aimAndSqueeze(app);
    await sweep((elapsedMs) => elapsedMs > 1500);
  }),

  paused: createState('practice.pause.title', async (app) => {
    await startRun(app, { mode: 'assessment', scenarioId: 'garageSmall1', modelId: 'foam9l' });
    await tapAnswers(app, ['practice.hud.pause']);
  }),

  quit: createState('practice.quit.title', async (app) => {
    await beginPractice(app, GUIDED_OFFICE);
    await tapAnswers(app, ['common.close']);
  }),
};
