export const equipmentRoutes = [];
