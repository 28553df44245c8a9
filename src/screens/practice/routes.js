export const practiceRoutes = [];
