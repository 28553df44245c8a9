import { chooseAgent, finishExercise, startExercise } from '../../support/driveExercise';

export const exerciseStates = {
  questionWithStill: (app) => startExercise(app, 'rangePan'),

  questionWithEmblem: (app) => startExercise(app, 'unpluggedLamp'),

  async correct(app) {
    await startExercise(app, 'keroseneCup');
    await chooseAgent(app, 'foam');
  },

  async incorrect(app) {
    await startExercise(app, 'lardPan');
    await chooseAgent(app, 'abcDryChemical');
  },

  async leaveDialog(app) {
    await exerciseStates.correct(app);
    await app.tapControl(app.t('common.close'));
  },

  async report(app) {
    await startExercise(app, 'deepFryer');
    await finishExercise(app, 3);
    await app.getControl(app.t('exercise.report.readNext'), 'heading').waitFor();
  },
};
