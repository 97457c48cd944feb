export const QuickAddProvider = ({ children }) => children;

export const useQuickAdd = () => () => {};
