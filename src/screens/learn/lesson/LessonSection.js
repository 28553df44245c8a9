import { Section } from '../../../components/Section';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { AgentCoverage } from './AgentCoverage';
import { ClassAgentPair } from './ClassAgentPair';
import { ExitComparison } from './ExitComparison';
import { FireClassGallery } from './FireClassGallery';
import { LabelReader } from './LabelReader';
import { RegionalTable } from './RegionalTable';
import { StandingPosition } from './StandingPosition';
import { AgentLinks, Checklist, LessonCallout, PassProcedure, Steps, TopicCards } from './textSections';

const COMPONENT_BY_SECTION_TYPE = {
  agentCoverage: AgentCoverage,
  agentLinks: AgentLinks,
  callout: LessonCallout,
  cards: TopicCards,
  checklist: Checklist,
  classAgentPair: ClassAgentPair,
  exitComparison: ExitComparison,
  fireClassGallery: FireClassGallery,
  labelReader: LabelReader,
  passSteps: PassProcedure,
  regionalTable: RegionalTable,
  standingPosition: StandingPosition,
  steps: Steps,
};

/** Renders one entry of a lesson's `sections` by its `type`, under its `heading` if it has one. */
export function LessonSection({ section }) {
  const { localize } = useLocalization();
  const Content = COMPONENT_BY_SECTION_TYPE[section.type];
  const content = <Content section={section} />;
  return section.heading ? <Section title={localize(section.heading)}>{content}</Section> : content;
}
