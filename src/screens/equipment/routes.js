import { ProcedureScreen } from './ProcedureScreen';
import { ViewerScreen } from './ViewerScreen';

export const equipmentRoutes = [
  // The iOS back swipe would compete with the drag that turns the model.
  { name: 'Viewer', component: ViewerScreen, options: { gestureEnabled: false } },
  { name: 'Procedure', component: ProcedureScreen },
];
