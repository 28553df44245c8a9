import { isAppliedGently } from '../../modules/catalog/catalog';

const DETAILS_BY_RECOMMENDATION_ID = new Map([
  ['leaveIfExitBlocked', { icon: 'door', lessonId: 'whenToGetOut' }],
  ['leaveIfSpreading', { icon: 'person-simple-run', lessonId: 'whenToGetOut' }],
  ['raiseAlarm', { icon: 'siren', lessonId: 'whenToGetOut' }],
  ['checkExit', { icon: 'door-open', lessonId: 'whenToGetOut' }],
  ['matchAgent', { icon: 'fire-extinguisher', lessonId: 'classVsAgent' }],
  ['aimAtBase', { icon: 'crosshair', lessonId: 'pass', gentleTextId: 'aimAtBaseGently' }],
  ['sweepFullWidth', { icon: 'arrows-horizontal', lessonId: 'pass', gentleTextId: 'sweepFullWidthGently' }],
  ['pullPin', { icon: 'hand-grabbing', lessonId: 'pass' }],
  ['startSooner', { icon: 'timer', lessonId: 'pass' }],
  ['backAway', { icon: 'footprints', lessonId: 'whenToGetOut', linkTextId: 'afterFire' }],
  ['watchForReignition', { icon: 'eye', lessonId: 'whenToGetOut', linkTextId: 'afterFire' }],
  ['recharge', { icon: 'gauge', lessonId: 'whenToGetOut', linkTextId: 'afterFire' }],
  ['emptyAndRecharge', { icon: 'gauge', lessonId: 'pass' }],
  ['useAnotherExit', { icon: 'door-open', lessonId: 'whenToGetOut' }],
  ['stayOut', { icon: 'phone', lessonId: 'whenToGetOut' }],
]);

/** Prefers the page of this fire class or agent to the general lesson. */
function getLink({ lessonId, linkTextId = lessonId }, { classCode, agentId, isGentle }) {
  if (lessonId === 'classVsAgent' && classCode) {
    return { textId: 'fireClass', routeName: 'FireClassDetail', params: { classCode } };
  }
  if (lessonId === 'pass' && isGentle) {
    return { textId: 'agent', routeName: 'AgentDetail', params: { agentId } };
  }
  return { textId: linkTextId, routeName: 'Lesson', params: { lessonId } };
}

/**
 * Returns `{ textId, icon, link }` for each of `recommendationIds` that this version knows. `classCode` and `agentId`
 * may be undefined.
 */
export function getRecommendationDetails(recommendationIds, { classCode, agentId }) {
  const isGentle = isAppliedGently(agentId, classCode);
  return [...new Set(recommendationIds)]
    .filter((recommendationId) => DETAILS_BY_RECOMMENDATION_ID.has(recommendationId))
    .map((recommendationId) => {
      const { icon, gentleTextId, ...lesson } = DETAILS_BY_RECOMMENDATION_ID.get(recommendationId);
      return {
        textId: isGentle && gentleTextId ? gentleTextId : recommendationId,
        icon,
        link: getLink(lesson, { classCode, agentId, isGentle }),
      };
    });
}
