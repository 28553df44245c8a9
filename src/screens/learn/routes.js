export const learnRoutes = [
  { name: 'FireClassDetail', getComponent: () => require('./FireClassDetailScreen').FireClassDetailScreen },
  { name: 'AgentDetail', getComponent: () => require('./AgentDetailScreen').AgentDetailScreen },
  { name: 'CompareAgents', getComponent: () => require('./CompareAgentsScreen').CompareAgentsScreen },
  { name: 'Lesson', getComponent: () => require('./LessonScreen').LessonScreen },
];
