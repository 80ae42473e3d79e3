export const CalculateScreen = () => null;
