import enCommon from './en/common.json';
import enEquipment from './en/equipment.json';
import enExercise from './en/exercise.json';
import enHistory from './en/history.json';
import enLearn from './en/learn.json';
import enOnboarding from './en/onboarding.json';
import enPractice from './en/practice.json';
import enResult from './en/result.json';
import enSettings from './en/settings.json';
import enSpatial from './en/spatial.json';
import esCommon from './es/common.json';
import esEquipment from './es/equipment.json';
import esExercise from './es/exercise.json';
import esHistory from './es/history.json';
import esLearn from './es/learn.json';
import esOnboarding from './es/onboarding.json';
import esPractice from './es/practice.json';
import esResult from './es/result.json';
import esSettings from './es/settings.json';
import esSpatial from './es/spatial.json';

export const translations = {
  en: {
    common: enCommon,
    equipment: enEquipment,
    exercise: enExercise,
    history: enHistory,
    learn: enLearn,
    onboarding: enOnboarding,
    practice: enPractice,
    result: enResult,
    settings: enSettings,
    spatial: enSpatial,
  },
  es: {
    common: esCommon,
    equipment: esEquipment,
    exercise: esExercise,
    history: esHistory,
    learn: esLearn,
    onboarding: esOnboarding,
    practice: esPractice,
    result: esResult,
    settings: esSettings,
    spatial: esSpatial,
  },
};
