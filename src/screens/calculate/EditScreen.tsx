export const EditScreen = (_props: { calculation: unknown }) => null;
