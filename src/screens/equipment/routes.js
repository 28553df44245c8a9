export const equipmentRoutes = [
  // The iOS back swipe would compete with the drag that turns the model.
  { name: 'Viewer', getComponent: () => require('./ViewerScreen').ViewerScreen, options: { gestureEnabled: false } },
  { name: 'Procedure', getComponent: () => require('./ProcedureScreen').ProcedureScreen },
];
