import agents from './data/agents.json';
import compatibilities from './data/compatibility.json';
import fireClasses from './data/fireClasses.json';
import lessons from './data/lessons.json';
import locations from './data/locations.json';
import models from './data/models.json';
import questions from './data/questions.json';
import scenarios from './data/scenarios.json';

export { agents, fireClasses, models, questions, scenarios };

// A find* function returns undefined for an unknown id. Use it for stored ids, which another app version may have
// written. A get* function throws, since an unknown id from the catalog or a route is a programming error.

export function findAgent(agentId) {
  return agents.find((agent) => agent.id === agentId);
}

export function findModel(modelId) {
  return models.find((model) => model.id === modelId);
}

export function findQuestion(questionId) {
  return questions.find((question) => question.id === questionId);
}

export function findScenario(scenarioId) {
  return scenarios.find((scenario) => scenario.id === scenarioId);
}

function throwUnknownId(parameterName, value, fileName) {
  throw new Error(`Unknown ${parameterName} "${value}"; expected an id from ${fileName}`);
}

export function getFireClass(classCode) {
  const fireClass = fireClasses.find(({ code }) => code === classCode);
  return fireClass ?? throwUnknownId('classCode', classCode, 'fireClasses.json');
}

export function getAgent(agentId) {
  return findAgent(agentId) ?? throwUnknownId('agentId', agentId, 'agents.json');
}

export function getModel(modelId) {
  return findModel(modelId) ?? throwUnknownId('modelId', modelId, 'models.json');
}

export function getScenario(scenarioId) {
  return findScenario(scenarioId) ?? throwUnknownId('scenarioId', scenarioId, 'scenarios.json');
}

export function getLesson(lessonId) {
  return lessons.find((lesson) => lesson.id === lessonId) ?? throwUnknownId('lessonId', lessonId, 'lessons.json');
}

export function getLocation(locationId) {
  const location = locations.find(({ id }) => id === locationId);
  return location ?? throwUnknownId('locationId', locationId, 'locations.json');
}

export function getModelForAgent(agentId) {
  return models.find((model) => model.agentId === agentId) ?? throwUnknownId('agentId', agentId, 'models.json');
}

export function getCompatibility(agentId, classCode) {
  const compatibility = compatibilities.find((record) => record.agentId === agentId && record.classCode === classCode);
  return compatibility ?? throwUnknownId('agentId/classCode', `${agentId}/${classCode}`, 'compatibility.json');
}

/** Returns 'rated', 'unrated' or 'dangerous' for a compatibility record. */
export function getRating(compatibility) {
  if (compatibility.escalates) {
    return 'dangerous';
  }
  return compatibility.factor === 1 ? 'rated' : 'unrated';
}

export function getAgentsByRating(classCode, rating) {
  return agents.filter((agent) => getRating(getCompatibility(agent.id, classCode)) === rating);
}

export function getFireClassesByRating(agentId, rating) {
  return fireClasses.filter((fireClass) => getRating(getCompatibility(agentId, fireClass.code)) === rating);
}

/** True where the agent must fall onto the fuel, because a direct stream would scatter it. */
export function isAppliedGently(agentId, classCode) {
  return agentId === 'dryPowder' || agentId === 'wetChemical' || (agentId === 'foam' && classCode === 'B');
}
