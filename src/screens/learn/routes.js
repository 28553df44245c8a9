import { AgentDetailScreen } from './AgentDetailScreen';
import { CompareAgentsScreen } from './CompareAgentsScreen';
import { FireClassDetailScreen } from './FireClassDetailScreen';
import { LessonScreen } from './LessonScreen';

export const learnRoutes = [
  { name: 'FireClassDetail', component: FireClassDetailScreen },
  { name: 'AgentDetail', component: AgentDetailScreen },
  { name: 'CompareAgents', component: CompareAgentsScreen },
  { name: 'Lesson', component: LessonScreen },
];
