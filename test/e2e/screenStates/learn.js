import { getAgent, getFireClass, getLesson } from '../../../src/modules/catalog/catalog';

async function openFromLearnTab(app, text) {
  await app.open();
  await app.page.getByText(text, { exact: true }).tap();
  await app.getControl(app.t('common.back')).waitFor();
}

const openLesson = (app, lessonId) => openFromLearnTab(app, app.localize(getLesson(lessonId).title));

export const learnStates = {
  async tab(app) {
    await app.open();
    await app.getControl(app.t('learn.exercise.start')).waitFor();
  },
  fireClass: (app) => openFromLearnTab(app, app.localize(getFireClass('K').name)),
  agent: (app) => openFromLearnTab(app, app.localize(getAgent('abcDryChemical').name)),
  specialistAgent: (app) => openFromLearnTab(app, app.localize(getAgent('dryPowder').name)),
  compare: (app) => openFromLearnTab(app, app.t('learn.compare.title')),
  whenToGetOut: (app) => openLesson(app, 'whenToGetOut'),
  fireClasses: (app) => openLesson(app, 'fireClasses'),
  pass: (app) => openLesson(app, 'pass'),
  classVsAgent: (app) => openLesson(app, 'classVsAgent'),
  regionalNote: (app) => openLesson(app, 'regionalNote'),
};
