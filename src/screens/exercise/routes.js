export const exerciseRoutes = [];
