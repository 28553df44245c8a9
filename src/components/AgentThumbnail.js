import { thumbnails } from '../../assets/extinguishers';
import { getModelForAgent } from '../modules/catalog/catalog';
import { Picture } from './Picture';

const ASPECT_RATIO = 2 / 3;

/** A picture of the extinguisher that holds `agentId`. */
export function AgentThumbnail({ agentId, height = 60 }) {
  return (
    <Picture
      source={thumbnails[getModelForAgent(agentId).id]}
      contentFit="contain"
      style={{ width: height * ASPECT_RATIO, height }}
    />
  );
}
