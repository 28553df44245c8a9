import { isAppliedGently } from '../../../modules/catalog/catalog';

/** Returns which wording the prompts use: 'specialist' where PASS does not apply, else 'gentle' or 'direct'. */
export function getTechnique(agent, classCode) {
  if (!agent.passApplies) {
    return 'specialist';
  }
  return isAppliedGently(agent.id, classCode) ? 'gentle' : 'direct';
}
